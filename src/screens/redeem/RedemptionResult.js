import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Fuel from 'lucide-react-native/icons/fuel';
import { useEffect } from 'react';
import { ErrorArt } from '../../components/art/ErrorArt';
import { GiftArt } from '../../components/art/GiftArt';
import { SuccessArt } from '../../components/art/SuccessArt';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { ScreenBody } from '../../components/ScreenBody';
import { StateView } from '../../components/StateView';
import { ETHER, getToken } from '../../ethereum/catalog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { navigateToTab, Routes } from '../../navigation/routes';
import { formatExactAmount, formatTokenAmount, shortenHex } from '../../utils/format';

const STATUS_VIEWS = {
  pending: {
    Art: GiftArt,
    getTitle: amountText => `Sending ${amountText}`,
    message: 'Your code worked. The tokens usually arrive within a minute, even if you leave this screen.',
    badge: { label: 'Pending', tone: 'warning' },
  },
  paid: {
    Art: SuccessArt,
    getTitle: amountText => `You received ${amountText}`,
    message: 'The tokens are in your wallet.',
    badge: { label: 'Confirmed', tone: 'positive' },
  },
  failed: {
    Art: ErrorArt,
    getTitle: amountText => `We couldn’t send ${amountText}`,
    message: 'Your code wasn’t used up. Keep it and try again later.',
    badge: { label: 'Failed', tone: 'negative' },
  },
};

function describeAmount({ amount, tokenAddress }) {
  const token = getToken(tokenAddress);
  // The server's catalog may be newer than the app's.
  return token ? `${formatExactAmount(amount, token.decimals)} ${token.symbol}` : 'your tokens';
}

export function RedemptionResult({ redemption, onRetry }) {
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const { status, kind, codeSuffix, address, txHash, stipendWei } = redemption;
  const { Art, getTitle, message, badge } = STATUS_VIEWS[status];
  const title = getTitle(describeAmount(redemption));
  useAnnouncement(title);

  useEffect(() => {
    if (status !== 'pending') haptics.trigger(status === 'paid' ? 'success' : 'error');
  }, [haptics, status]);

  const footer =
    status === 'failed' ? (
      <Button label="Try again" onPress={onRetry} />
    ) : (
      <Button label="Done" onPress={() => navigateToTab(navigation, Routes.HOME)} />
    );

  return (
    <ScreenBody footer={footer}>
      <StateView art={<Art />} title={title} message={message} />
      {stipendWei !== null && (
        <Notice tone="accent" icon={Fuel} title={`Plus ${formatTokenAmount(stipendWei, ETHER.decimals)} ETH`}>
          to pay network fees when you swap or send.
        </Notice>
      )}
      <Card>
        <DetailRow label="Status" value={<Badge {...badge} />} />
        <DetailRow label={kind === 'gift' ? 'Gift card' : 'Promo code'} value={`Ending ${codeSuffix}`} />
        <DetailRow label="Wallet" value={shortenHex(address)} />
        {txHash !== null && (
          <DetailRow
            label="Transaction"
            value={shortenHex(txHash)}
            icon={ChevronRight}
            onPress={() => navigation.navigate(Routes.TRANSACTION_DETAIL, { hash: txHash })}
          />
        )}
      </Card>
    </ScreenBody>
  );
}
