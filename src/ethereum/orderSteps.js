import { MaxUint256 } from 'ethers';
import { formatExactAmount } from '../utils/format';
import { APPROVAL_GAS_BUDGET, planApprovalSteps } from './approvalSteps';
import { ETHER, WETH } from './catalog';
import { calculateMaxFee, calculateRemainder } from './fees';
import { createWrapIntent } from './intents';

/**
 * What a wallet has for selling one token.
 *
 * @typedef {object} OrderFunding
 * @property {object} srcToken
 * @property {bigint} committedAmount What its open orders already sell.
 * @property {bigint} unusedWeth When selling ether, the WETH that no open order needs.
 * @property {bigint} allowance
 * @property {string} spender
 */

/** Only a token can be approved, so ether is wrapped first. WETH that the wallet already holds counts toward it. */
export function planWrapSteps(srcAmount, { srcToken, unusedWeth }) {
  const wrapAmount = srcToken === ETHER ? calculateRemainder(srcAmount, unusedWeth) : 0n;
  if (wrapAmount === 0n) {
    return [];
  }
  const title = `Wrap ${formatExactAmount(wrapAmount, ETHER.decimals)} ETH`;
  return [{ title, actionLabel: 'Wrap ETH', intent: createWrapIntent(wrapAmount) }];
}

/** An approval replaces the previous one, so it covers the wallet's other open orders too. */
export function planOrderApprovalSteps(srcAmount, { srcToken, committedAmount, allowance, spender }, isUnlimited) {
  const requiredAmount = committedAmount + srcAmount;
  return planApprovalSteps({
    token: srcToken === ETHER ? WETH : srcToken,
    spender,
    allowance,
    requiredAmount,
    approvedAmount: isUnlimited ? MaxUint256 : requiredAmount,
  });
}

/** Returns the most ether that `steps` can spend. A wrap uses no more gas than an approval. */
export function calculateRequiredEther(steps, fees) {
  const wrappedWei = steps.reduce((sum, step) => sum + BigInt(step.intent.call.value), 0n);
  return wrappedWei + calculateMaxFee(steps.length * APPROVAL_GAS_BUDGET, fees);
}

/** Returns the ether that Max holds back: a wrap and an approval, and half as much again in case fees rise. */
export function calculateEtherReserve(fees) {
  return calculateMaxFee(3 * APPROVAL_GAS_BUDGET, fees);
}
