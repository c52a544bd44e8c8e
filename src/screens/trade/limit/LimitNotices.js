import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { ETHER, WETH } from '../../../ethereum/catalog';
import { Routes } from '../../../navigation/routes';
import { getErrorMessage } from '../../../utils/errors';
import { formatOrderAmount } from '../../../utils/orderText';

/** What the order in `form` still needs, each with its remedy. */
export function LimitNotices({ form }) {
  const navigation = useNavigation();
  const { funding, loadError, shortfallWei } = form;
  const receiveAction = { label: 'Receive', onPress: () => navigation.navigate(Routes.RECEIVE) };

  return (
    <>
      {loadError && (
        <Notice tone="negative" action={{ label: 'Retry', onPress: form.retryLoading }}>
          {getErrorMessage(loadError)}
        </Notice>
      )}
      {funding.sellableAmount === 0n && (
        <Notice tone="neutral" action={receiveAction}>
          You have no {funding.srcToken.symbol} to sell.
        </Notice>
      )}
      {funding.unusedWeth > 0n && (
        <Notice tone="neutral">Your {formatOrderAmount(funding.unusedWeth, WETH)} (wrapped ETH) is used first.</Notice>
      )}
      {shortfallWei > 0n && (
        <Notice action={receiveAction}>
          You need about {formatOrderAmount(shortfallWei, ETHER)} more for the network fee.
        </Notice>
      )}
    </>
  );
}
