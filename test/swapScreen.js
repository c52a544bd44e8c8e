/* eslint-env jest */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseUnits } from 'ethers';
import { refreshBalances } from '../src/actions/balancesActions';
import { trackTransactions } from '../src/actions/trackingActions';
import { getToken, getTokenBySymbol } from '../src/ethereum/catalog';
import { TradeScreen } from '../src/screens/trade/TradeScreen';
import { pricesReceived } from '../src/slices/pricesSlice';
import { createQuote } from './quotes';
import { renderScreen } from './render';
import { createTestServices } from './services';
import { addTestWallet, TEST_ADDRESS } from './wallet';

const PRICES = { eth: 2_900, usdc: 1 };

/** Answers a quote request at the prices above. `fields` override those of the quote. */
export function answerQuoteRequest(request, fields) {
  const srcToken = getToken(request.srcToken);
  const dstToken = getToken(request.dstToken);
  const srcAmount = BigInt(request.srcAmount);
  const scalePrice = (token, decimals) => parseUnits(String(PRICES[token.priceId]), decimals);
  const dstAmount = (srcAmount * scalePrice(srcToken, dstToken.decimals)) / scalePrice(dstToken, srcToken.decimals);
  return createQuote({ srcToken, dstToken, srcAmount, dstAmount, ...fields });
}

/** Renders Trade for a wallet with `balances` in whole tokens. Requires fake timers. */
export async function renderTradeScreen({ balances = { ETH: '2' }, quoteFields, params } = {}) {
  const services = createTestServices();
  const { chainApi, store } = services;
  await addTestWallet(services);
  for (const [symbol, amountText] of Object.entries(balances)) {
    const { address, decimals } = getTokenBySymbol(symbol);
    chainApi.setBalance(TEST_ADDRESS, address, parseUnits(amountText, decimals));
  }
  chainApi.fetchQuote.mockImplementation(async request => answerQuoteRequest(request, quoteFields));
  await store.dispatch(refreshBalances());
  const prices = Object.entries(PRICES).map(([priceId, price]) => ({ priceId, price, change24h: null }));
  store.dispatch(pricesReceived({ currency: 'USD', prices, fetchedAt: Date.now() }));

  return { ...services, ...(await renderScreen(TradeScreen, { services, params })) };
}

/** The default is long enough for a debounced request, or for a sheet to open or close. */
export function advanceTime(durationMs = 300) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name) {
  await act(async () => {
    fireEvent.press(getButton(name));
  });
  await advanceTime();
}

export async function enterAmount(text) {
  fireEvent.changeText(screen.getByLabelText('You pay'), text);
  await advanceTime();
}

export async function mineBlock({ chainApi, store }, outcome) {
  chainApi.mineBlock(outcome);
  await act(() => store.dispatch(trackTransactions()));
  await advanceTime();
}
