import { useSelector } from 'react-redux';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { TokenLogo } from '../../../components/TokenLogo';
import { isUnlimitedAllowance } from '../../../ethereum/approvalSteps';
import { useIsAllowanceChanging } from '../../../hooks/useAllowance';
import { selectIsOffline } from '../../../slices/connectionSlice';
import { formatAmountWithSymbol } from '../../../utils/transactionText';

/** Without `onRevoke`, the row only describes the approval. */
export function ApprovalRow({ approval, onRevoke }) {
  const { token, allowance } = approval;
  return (
    <ListRow
      isInset={false}
      left={<TokenLogo token={token} />}
      title={token.name}
      subtitle={
        isUnlimitedAllowance(allowance)
          ? `Unlimited ${token.symbol}`
          : `Up to ${formatAmountWithSymbol(allowance, token.address)}`
      }
      right={onRevoke && <RevokeButton approval={approval} onPress={() => onRevoke(approval)} />}
    />
  );
}

function RevokeButton({ approval: { token, spender }, onPress }) {
  const isOffline = useSelector(selectIsOffline);
  const isChanging = useIsAllowanceChanging(token, spender);
  if (isChanging) {
    return <Badge tone="warning" label="Pending" />;
  }
  return (
    <Button
      label="Revoke"
      aria-label={`Revoke ${token.symbol}`}
      variant="danger"
      size="small"
      disabled={isOffline}
      onPress={onPress}
    />
  );
}
