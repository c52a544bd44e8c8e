import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ErrorArt } from '../../components/art/ErrorArt';
import { OfflineArt } from '../../components/art/OfflineArt';
import { WalletArt } from '../../components/art/WalletArt';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Routes } from '../../navigation/routes';
import { selectBalances, selectBalancesError } from '../../slices/balancesSlice';
import { selectIsOffline } from '../../slices/connectionSlice';

/** What the token list shows without rows: an empty wallet, a failed first load, or the skeleton. */
export function EmptyHoldings({ onRetry }) {
  const navigation = useNavigation();
  const hasBalances = useSelector(selectBalances) !== null;
  const errorMessage = useSelector(selectBalancesError);
  const isOffline = useSelector(selectIsOffline);
  useAnnouncement(!hasBalances && errorMessage);

  if (hasBalances) {
    return (
      <StateView
        art={<WalletArt />}
        title="No tokens yet"
        message="Receive tokens from another wallet, or redeem a gift card."
      >
        <ButtonRow>
          <Button
            label="Redeem code"
            variant="secondary"
            disabled={isOffline}
            onPress={() => navigation.navigate(Routes.REDEEM)}
          />
          <Button label="Receive funds" onPress={() => navigation.navigate(Routes.RECEIVE)} />
        </ButtonRow>
      </StateView>
    );
  }
  if (!isOffline && !errorMessage) return <SkeletonRows rowCount={5} />;
  return (
    <StateView
      art={isOffline ? <OfflineArt /> : <ErrorArt />}
      title="Balances didn’t load"
      message={isOffline ? 'They will show as soon as you’re back online.' : errorMessage}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
