import { act, fireEvent, screen } from '@testing-library/react-native';
import { id as hashText } from 'ethers';
import {
  advanceTime,
  answerQuoteRequest,
  enterAmount,
  getButton,
  mineBlock,
  pressButton,
  renderTradeScreen,
} from '../../../../test/swapScreen';
import { addTestWallet, enterPin, TEST_ADDRESS } from '../../../../test/wallet';
import { ApiError } from '../../../api/httpClient';
import { CONTRACTS, WETH } from '../../../ethereum/catalog';
import { encodeApprove, encodeDeposit } from '../../../ethereum/erc20';
import { routerInterface } from '../../../ethereum/swapCalldata';
import { Routes } from '../../../navigation/routes';

jest.useFakeTimers();

const USDC_HOLDER = { balances: { ETH: '0.1', USDC: '1000' } };

async function openReview(options) {
  const testContext = await renderTradeScreen(options);
  await enterAmount('1');
  await pressButton('Confirm');
  return testContext;
}

async function signStep(buttonName) {
  await pressButton(buttonName);
  await enterPin();
  await advanceTime();
}

function decodeMinAmountOut({ data }) {
  const { calls } = routerInterface.decodeFunctionData('multicall', data);
  return routerInterface.decodeFunctionData('exactInput', calls[0]).params.amountOutMinimum;
}

test('signs the minimum that the review shows', async () => {
  const { chainApi } = await openReview();

  await signStep('Swap now');

  expect(chainApi.getPooledTransactions().map(decodeMinAmountOut)).toEqual([2_885_500_000n]);
});

describe('when another wallet becomes active during the review', () => {
  let testContext;

  beforeEach(async () => {
    testContext = await openReview(USDC_HOLDER);
    await signStep('Approve USDC');
    await act(() => addTestWallet(testContext, { privateKey: hashText('second wallet'), name: 'Savings' }));
    await mineBlock(testContext);
  });

  test('still names the reviewed wallet', () => {
    expect(screen.getByText('Main wallet')).toBeOnTheScreen();
  });

  test('signs with the reviewed wallet', async () => {
    await signStep('Swap now');

    expect(testContext.chainApi.getPooledTransactions()).toMatchObject([{ from: TEST_ADDRESS }]);
  });
});

test('opens the transaction once the swap is submitted', async () => {
  const { chainApi, getCurrentRoute } = await openReview();

  await signStep('Swap now');

  const [{ hash }] = chainApi.getPooledTransactions();
  expect(getCurrentRoute()).toMatchObject({ name: Routes.TRANSACTION_DETAIL, params: { id: hash } });
});

test('wraps ether in the WETH contract, without the router', async () => {
  const { chainApi } = await openReview({ params: { dstToken: WETH.address }, quoteFields: { routes: [] } });

  await signStep('Wrap now');

  expect(chainApi.getPooledTransactions()).toMatchObject([{ to: WETH.address, data: encodeDeposit() }]);
});

test('approves exactly the amount', async () => {
  const { chainApi } = await openReview(USDC_HOLDER);

  await signStep('Approve USDC');

  expect(chainApi.getPooledTransactions()).toMatchObject([{ data: encodeApprove(CONTRACTS.swapRouter02, 1_000_000n) }]);
});

test('offers the swap only after the approval is mined', async () => {
  const testContext = await openReview(USDC_HOLDER);
  await signStep('Approve USDC');
  expect(screen.queryByRole('button', { name: 'Swap now' })).toBeNull();

  await mineBlock(testContext);

  expect(getButton('Swap now')).toBeEnabled();
});

test('offers the approval again after it fails', async () => {
  const testContext = await openReview(USDC_HOLDER);
  await signStep('Approve USDC');

  await mineBlock(testContext, { isSuccess: false });
  await pressButton('Try again');

  expect(getButton('Approve USDC')).toBeEnabled();
});

test('returns to the review when the quote expires during the approval', async () => {
  const testContext = await openReview(USDC_HOLDER);
  await signStep('Approve USDC');

  await advanceTime(30_000);
  await mineBlock(testContext);

  expect(screen.getByRole('heading', { name: 'Review swap' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Swap now' })).toBeNull();
});

test('signs nothing when the quote expires at the PIN prompt', async () => {
  const { chainApi } = await openReview();
  await pressButton('Swap now');

  await advanceTime(30_000);
  await enterPin();

  expect(await screen.findByText(/The quote expired, so nothing was swapped/)).toBeOnTheScreen();
  expect(chainApi.broadcastTransaction).not.toHaveBeenCalled();
});

test('reports a failed simulation before the PIN, and signs the refreshed figures', async () => {
  const { chainApi } = await renderTradeScreen();
  await enterAmount('1');
  chainApi.estimateGas.mockRejectedValueOnce(new ApiError('slippage_exceeded', 'The price moved.', 422));
  chainApi.fetchQuote.mockImplementation(async request => answerQuoteRequest(request, { dstAmount: 2_000_000_000n }));

  await pressButton('Confirm');
  expect(screen.getByRole('alert')).toHaveTextContent('The price moved.');
  await pressButton('Refresh quote');
  expect(screen.getByText('1,990.00 USDC')).toBeOnTheScreen();
  await signStep('Swap now');

  expect(chainApi.getPooledTransactions().map(decodeMinAmountOut)).toEqual([1_990_000_000n]);
});

test('warns above 5% price impact, without a typed confirmation', async () => {
  await openReview({ quoteFields: { priceImpactBps: 640 } });

  expect(screen.getAllByText(/You get about \$185.60 less/)).not.toHaveLength(0);
  expect(getButton('Swap now')).toBeEnabled();
});

test('requires typing "confirm" above 15% price impact', async () => {
  await openReview({ quoteFields: { priceImpactBps: 1_800 } });
  expect(getButton('Swap now')).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Type “confirm” to continue'), 'Confirm ');

  expect(getButton('Swap now')).toBeEnabled();
});
