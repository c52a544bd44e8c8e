import { AppError } from '../utils/errors';
import { ETHER } from './catalog';
import { calculateFeeFields, calculateRemainder } from './fees';
import { createSendIntent } from './intents';

/**
 * Returns the request that the user reviews and signs, from the result of `estimateTransaction`.
 * Throws `insufficient_funds` if the wallet's ether does not cover the value and the maximum fee.
 */
export function buildRequest(estimate, speed) {
  const { walletId, replacesId, nonce, spendableWei } = estimate;
  const feeFields = getFeeFields(estimate, speed);
  const affordableWei = calculateRemainder(spendableWei, feeFields.maxFeeWei);
  const intent = limitMaxAmount(estimate.intent, affordableWei);

  if (BigInt(intent.call.value) + BigInt(feeFields.maxFeeWei) > BigInt(spendableWei)) {
    throw new AppError('insufficient_funds', 'Not enough ETH for the network fee');
  }
  return { walletId, replacesId, nonce, intent, ...feeFields };
}

export function getFeeFields({ gasEstimate, fees, replacedCaps }, speed) {
  return calculateFeeFields(gasEstimate, fees, speed, replacedCaps);
}

function limitMaxAmount(intent, affordableWei) {
  if (intent.isMax && affordableWei > 0n && affordableWei < BigInt(intent.call.value)) {
    return createSendIntent({ token: ETHER, recipient: intent.to, amount: affordableWei, isMax: true });
  }
  return intent;
}

/** Returns the EIP-1559 fields to sign. */
export function getUnsignedTransaction({ intent, nonce, gasLimit, maxFeePerGas, maxPriorityFeePerGas }, chainId) {
  const { to, data, value } = intent.call;
  return { type: 2, chainId, nonce, to, data, value, gasLimit, maxFeePerGas, maxPriorityFeePerGas };
}
