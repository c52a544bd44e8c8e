import { parseEther } from 'ethers';
import { ETHER, getTokenBySymbol } from './catalog';
import { planOrderApprovalSteps, planWrapSteps } from './orderSteps';

const AMOUNT = parseEther('2');
const FUNDING = {
  srcToken: ETHER,
  committedAmount: 0n,
  unusedWeth: 0n,
  allowance: 0n,
  spender: '0x5FbDB2315678afecb367f032d93F642f64180aa3',
};

function getTitles(steps) {
  return steps.map(step => step.title);
}

test('wraps only the ether that unused WETH does not cover', () => {
  const steps = planWrapSteps(AMOUNT, { ...FUNDING, unusedWeth: parseEther('0.5') });

  expect(getTitles(steps)).toEqual(['Wrap 1.5 ETH']);
});

test('skips the wrap when unused WETH covers the order', () => {
  expect(planWrapSteps(AMOUNT, { ...FUNDING, unusedWeth: AMOUNT })).toEqual([]);
});

test('approves the new order together with the open ones', () => {
  const funding = { ...FUNDING, committedAmount: parseEther('3'), allowance: parseEther('3') };

  expect(getTitles(planOrderApprovalSteps(AMOUNT, funding))).toEqual(['Approve exactly 5 WETH']);
});

test('skips the approval when the allowance covers every order', () => {
  const funding = { ...FUNDING, committedAmount: parseEther('3'), allowance: parseEther('5') };

  expect(planOrderApprovalSteps(AMOUNT, funding)).toEqual([]);
});

test('resets the allowance first where the token requires it', () => {
  const steps = planOrderApprovalSteps(AMOUNT, { ...FUNDING, srcToken: getTokenBySymbol('LDO'), allowance: 1n });

  expect(steps.map(step => BigInt(step.intent.amountIn))).toEqual([0n, AMOUNT]);
});
