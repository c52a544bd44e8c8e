import fc from 'fast-check';
import { createFees } from '../../test/fakeChainApi';
import { ETHER } from './catalog';
import { calculateMaxFee } from './fees';
import { createSendIntent } from './intents';
import { buildRequest, getFeeFields } from './transactionRequest';

const GAS_ESTIMATE = 204_600;
const MAX_FEE_WEI = calculateMaxFee(GAS_ESTIMATE, createFees());

function createEstimate({ amount = 1n, isMax, ...fields }) {
  const intent = createSendIntent({ token: ETHER, recipient: `0x${'12'.repeat(20)}`, amount, isMax });
  return { intent, gasEstimate: GAS_ESTIMATE, fees: createFees(), replacedCaps: [], ...fields };
}

test('adds a 25% margin to the gas estimate', () => {
  expect(getFeeFields(createEstimate({}), 'normal').gasLimit).toBe('255750');
});

test('makes Max and the maximum fee add up to any balance', () => {
  const property = fc.property(fc.bigInt(MAX_FEE_WEI + 1n, 10n ** 27n), balance => {
    const request = buildRequest(createEstimate({ amount: balance, isMax: true, spendableWei: balance }), 'normal');

    expect(BigInt(request.intent.call.value) + BigInt(request.maxFeeWei)).toBe(balance);
  });
  fc.assert(property, { seed: 1 });
});

test('never raises Max above the amount that it started from', () => {
  const request = buildRequest(createEstimate({ amount: 5n, isMax: true, spendableWei: 10n ** 18n }), 'normal');

  expect(request.intent.call.value).toBe('5');
});

test('refuses Max when the fee takes the whole balance', () => {
  const estimate = createEstimate({ amount: MAX_FEE_WEI, isMax: true, spendableWei: MAX_FEE_WEI });

  expect(() => buildRequest(estimate, 'normal')).toThrow('Not enough ETH for the network fee');
});

test('refuses an amount that leaves the fee one wei short', () => {
  const estimate = createEstimate({ amount: 100n, spendableWei: MAX_FEE_WEI + 99n });

  expect(() => buildRequest(estimate, 'normal')).toThrow('Not enough ETH for the network fee');
});

test.each(['maxFeePerGas', 'maxPriorityFeePerGas'])(
  'raises %s more than 10%% above every replaced attempt',
  capName => {
    const anyCap = fc.bigInt(0n, 10n ** 12n);
    const anyReplacedCaps = fc.array(fc.record({ maxFeePerGas: anyCap, maxPriorityFeePerGas: anyCap }), {
      minLength: 1,
    });
    const property = fc.property(anyReplacedCaps, replacedCaps => {
      const cap = BigInt(getFeeFields(createEstimate({ replacedCaps }), 'slow')[capName]);

      replacedCaps.forEach(caps => expect(cap * 10n).toBeGreaterThan(caps[capName] * 11n));
    });
    fc.assert(property, { seed: 1 });
  },
);
