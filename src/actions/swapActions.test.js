import { createQuote } from '../../test/quotes';
import { createTestServices } from '../../test/services';
import { isPastDeadline } from '../ethereum/intents';
import { createSwapIntent } from '../ethereum/swapIntent';
import { requoteSwap } from './swapActions';

const STALE_INTENT = createSwapIntent(createQuote({ requestedAt: Date.now() - 3_600_000 }), 100);

function requoteWith(quote) {
  const { chainApi, store } = createTestServices();
  chainApi.fetchQuote.mockResolvedValue(quote);
  return store.dispatch(requoteSwap(STALE_INTENT));
}

test('a requote applies the original slippage to the new output', async () => {
  const intent = await requoteWith(createQuote({ dstAmount: 2_000_000_000n }));

  expect(intent).toMatchObject({ amountIn: STALE_INTENT.amountIn, minAmountOut: '1980000000' });
});

test('a requote has a new deadline', async () => {
  expect(isPastDeadline(await requoteWith(createQuote()), Date.now())).toBe(false);
});

test('a requote with a high price impact is refused', async () => {
  await expect(requoteWith(createQuote({ priceImpactBps: 501 }))).rejects.toMatchObject({ code: 'high_price_impact' });
});
