import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { Routes } from '../../../navigation/routes';
import { getErrorMessage } from '../../../utils/errors';
import { formatFee } from '../../../utils/transactionText';
import { PriceImpactNotice } from './PriceImpactNotice';
import { WrapNotice } from './WrapNotice';

/** What stands in the way of the swap in `form`, each with its remedy. */
export function SwapNotices({ form, srcToken }) {
  const navigation = useNavigation();
  const { input, quote, plan, error } = form;
  const receiveAction = { label: 'Receive', onPress: () => navigation.navigate(Routes.RECEIVE) };
  // A 422 refuses the amount or the pair, so repeating the request cannot help.
  const retryAction = error?.status === 422 ? undefined : { label: 'Retry', onPress: form.retry };

  return (
    <>
      {error && (
        <Notice tone="negative" action={retryAction}>
          {getErrorMessage(error)}
        </Notice>
      )}
      {input.balance === 0n && (
        <Notice tone="neutral" action={receiveAction}>
          You have no {srcToken.symbol} to swap.
        </Notice>
      )}
      {!input.error && plan?.shortfallWei > 0n && (
        <Notice action={receiveAction}>You need {formatFee(plan.shortfallWei)} more to cover the network fee.</Notice>
      )}
      {quote && <PriceImpactNotice quote={quote} />}
      {quote && <WrapNotice quote={quote} />}
    </>
  );
}
