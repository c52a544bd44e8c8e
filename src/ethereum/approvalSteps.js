import { MaxUint256 } from 'ethers';
import { formatExactAmount } from '../utils/format';
import { createApproveIntent } from './intents';

/** Used to budget ether before the first step. Each approval is estimated on the chain before it is signed. */
export const APPROVAL_GAS_BUDGET = 60_000;

// UNI, COMP and GTC store an unlimited approval as this value.
const MAX_UINT96 = BigInt(`0x${'f'.repeat(24)}`);

/** Some tokens deduct each transfer even from an unlimited allowance, so any very large value counts. */
export function isUnlimitedAllowance(allowance) {
  return allowance === MAX_UINT96 || allowance > MaxUint256 / 2n;
}

/** Returns the steps, each `{ title, actionLabel, intent }`, after which `spender` may take `requiredAmount`. */
export function planApprovalSteps({ token, spender, allowance, requiredAmount, approvedAmount = requiredAmount }) {
  if (allowance >= requiredAmount) {
    return [];
  }

  const limit = isUnlimitedAllowance(approvedAmount)
    ? 'unlimited'
    : `exactly ${formatExactAmount(approvedAmount, token.decimals)}`;
  const approveStep = {
    title: `Approve ${limit} ${token.symbol}`,
    actionLabel: `Approve ${token.symbol}`,
    intent: createApproveIntent({ token, spender, amount: approvedAmount }),
  };
  if (allowance === 0n || !token.requiresApprovalReset) {
    return [approveStep];
  }

  const resetStep = {
    title: `Reset your earlier ${token.symbol} approval`,
    actionLabel: 'Reset approval',
    intent: createApproveIntent({ token, spender, amount: 0n }),
  };
  return [resetStep, approveStep];
}
