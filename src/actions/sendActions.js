import { createTokenRecipientError } from '../ethereum/recipient';
import { estimateTransaction } from './transactionActions';

/** Like `estimateTransaction`, with the recipient's account type. Refuses token contracts outside the catalog too. */
export function estimateSend(intent, walletId) {
  return async (dispatch, getState, { chainApi }) => {
    const { accountType } = await chainApi.fetchAccount(intent.to);
    if (accountType === 'token') {
      throw createTokenRecipientError();
    }
    return { ...(await dispatch(estimateTransaction(intent, { walletId }))), recipientType: accountType };
  };
}
