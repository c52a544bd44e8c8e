import { redemptionCreated, redemptionsReceived } from '../slices/redemptionsSlice';
import { selectActiveWallet } from '../slices/walletsSlice';
import { sendProfileRequest } from './accountActions';

export function refreshRedemptions() {
  return async dispatch => {
    const redemptions = await dispatch(sendProfileRequest(({ accountApi }) => accountApi.fetchRedemptions()));
    dispatch(redemptionsReceived(redemptions));
  };
}

/** Redeems `code` for the active wallet and resolves to the redemption's id. */
export function redeemCode(code) {
  return async (dispatch, getState) => {
    const { address } = selectActiveWallet(getState());
    const redemption = await dispatch(sendProfileRequest(({ accountApi }) => accountApi.redeemCode(code, address)));
    dispatch(redemptionCreated(redemption));
    return redemption.id;
  };
}
