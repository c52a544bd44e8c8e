import { randomUUID } from 'node:crypto';
import { parseUnits } from 'ethers';
import { getToken, getTokenBySymbol, WETH } from '../../src/ethereum/catalog';
import { createRefusal, createResponse } from './responses';

const WEEK_MS = 7 * 86_400_000;
const MIN_VALUE_USD = 20;
const MIN_ETHER_AMOUNT = '0.007';

/** By default, an open order to sell 1 WETH at 3,000 USDC. */
export function createOrderRecord(fields) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    maker: '0x976EA74026E726554dB657fA54763abd0C3a0aa9',
    srcToken: WETH.address,
    dstToken: getTokenBySymbol('USDC').address,
    srcAmount: parseUnits('1', 18).toString(),
    targetRate: parseUnits('3000', 24).toString(),
    nonce: '1',
    expiresAt: new Date(Date.now() + WEEK_MS).toISOString(),
    feeBps: 10,
    status: 'open',
    statusReason: null,
    isCancelRequested: false,
    createdAt: now,
    updatedAt: now,
    touchedAt: null,
    fillTx: null,
    fillBlockNumber: null,
    filledAt: null,
    dstAmount: null,
    feeAmount: null,
    ...fields,
  };
}

export const orderRoutes = {
  'GET /orders': state => createResponse(state.orders),

  'GET /orders/terms': (state, { params }) => {
    const { priceId, decimals } = getToken(params.srcToken);
    const minAmountText = priceId === WETH.priceId ? MIN_ETHER_AMOUNT : String(MIN_VALUE_USD);
    return createResponse({ minValueUsd: MIN_VALUE_USD, minSrcAmount: parseUnits(minAmountText, decimals).toString() });
  },

  'POST /orders': (state, { body: { signature, ...signedFields } }) => {
    const order = createOrderRecord(signedFields);
    state.orders = [order, ...state.orders];
    return createResponse(order, 201);
  },

  'DELETE /orders/{order_id}': (state, { pathId }) => {
    const order = state.orders.find(({ id }) => id === pathId);
    if (order.statusReason === 'fill_pending') {
      order.isCancelRequested = true;
      return createRefusal(
        409,
        'fill_pending',
        'This order is already being filled. If that fails, it will be cancelled.',
      );
    }
    return createResponse(Object.assign(order, { status: 'cancelled' }));
  },
};
