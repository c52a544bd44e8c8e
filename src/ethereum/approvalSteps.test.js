import { planApprovalSteps } from './approvalSteps';
import { CONTRACTS, getTokenBySymbol } from './catalog';

test.each([
  ['USDC', 100, []],
  ['USDC', 0, ['100']],
  ['USDC', 99, ['100']],
  ['USDT', 0, ['100']],
  ['USDT', 99, ['0', '100']],
])('spending 100 of %s with an allowance of %i approves %j', (symbol, allowance, expectedAmounts) => {
  const token = getTokenBySymbol(symbol);

  const steps = planApprovalSteps({
    token,
    spender: CONTRACTS.swapRouter02,
    allowance: BigInt(allowance),
    requiredAmount: 100n,
  });

  expect(steps.map(step => step.intent.amountIn)).toEqual(expectedAmounts);
});
