import { randomUUID } from 'node:crypto';
import { createRefusal, createResponse } from './responses';

/** `state.codes` maps each code to its `{ kind, tokenAddress, amount }`. */
export const redemptionRoutes = {
  'GET /redemptions': state => createResponse(state.redemptions),

  'POST /redeem': (state, { body: { code, address } }) => {
    if (!(code in state.codes)) {
      return createRefusal(404, 'unknown_code', 'We don’t recognize this code. Check it and try again.');
    }
    const codeSuffix = code.slice(-4);
    if (state.redemptions.some(item => item.codeSuffix === codeSuffix && item.status !== 'failed')) {
      return createRefusal(409, 'code_already_used', 'Code already used');
    }
    const redemption = {
      ...state.codes[code],
      id: randomUUID(),
      codeSuffix,
      address,
      status: 'pending',
      txHash: null,
      stipendWei: null,
      stipendTxHash: null,
      createdAt: new Date().toISOString(),
    };
    state.redemptions = [redemption, ...state.redemptions];
    return createResponse(redemption, 201);
  },
};
