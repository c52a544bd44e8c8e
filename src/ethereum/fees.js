import { parseEther, parseUnits } from 'ethers';

// State can change between the estimate and the block. Unused gas is not charged.
const GAS_LIMIT_PERCENT = 125n;
// Nodes accept a replacement only if both fee caps rise by at least 10%.
const REPLACEMENT_FEE_PERCENT = 110n;
// Fees come from the server, so the thresholds that check them ship with the app.
const HIGH_FEE_WEI = parseEther('0.01');
const HIGH_PRIORITY_FEE_PER_GAS = parseUnits('25', 'gwei');

function addGasMargin(gasEstimate) {
  return (BigInt(gasEstimate) * GAS_LIMIT_PERCENT) / 100n;
}

/**
 * Returns the fee fields of a transaction as decimal strings: `feeWei` at the next block's base fee, and `maxFeeWei`,
 * which the balance must cover. The caps also outbid each of `replacedCaps`, those of earlier signatures for the nonce.
 */
export function calculateFeeFields(gasEstimate, fees, speed, replacedCaps = []) {
  const maxPriorityFeePerGas = calculateCap('maxPriorityFeePerGas', fees[speed], replacedCaps);
  const maxFeePerGas = calculateCap('maxFeePerGas', fees[speed], replacedCaps);
  const marketGasPrice = BigInt(fees.baseFeePerGas) + maxPriorityFeePerGas;
  const gasPrice = marketGasPrice < maxFeePerGas ? marketGasPrice : maxFeePerGas;
  const gasLimit = addGasMargin(gasEstimate);
  return {
    gasLimit: gasLimit.toString(),
    maxFeePerGas: maxFeePerGas.toString(),
    maxPriorityFeePerGas: maxPriorityFeePerGas.toString(),
    feeWei: (BigInt(gasEstimate) * gasPrice).toString(),
    maxFeeWei: (gasLimit * maxFeePerGas).toString(),
  };
}

function calculateCap(capName, marketCaps, replacedCaps) {
  return replacedCaps
    .map(caps => (BigInt(caps[capName]) * REPLACEMENT_FEE_PERCENT) / 100n + 1n)
    .reduce((highestCap, cap) => (cap > highestCap ? cap : highestCap), BigInt(marketCaps[capName]));
}

export function calculateExpectedFee(gasEstimate, fees) {
  return BigInt(calculateFeeFields(gasEstimate, fees, 'normal').feeWei);
}

export function calculateMaxFee(gasEstimate, fees) {
  return BigInt(calculateFeeFields(gasEstimate, fees, 'normal').maxFeeWei);
}

/** Returns `balance` less `reservedAmount`, or zero if the balance does not cover it. */
export function calculateRemainder(balance, reservedAmount) {
  const remainder = BigInt(balance) - BigInt(reservedAmount);
  return remainder > 0n ? remainder : 0n;
}

export function isHighFee({ maxFeeWei, maxPriorityFeePerGas }) {
  return BigInt(maxFeeWei) > HIGH_FEE_WEI || BigInt(maxPriorityFeePerGas) > HIGH_PRIORITY_FEE_PER_GAS;
}
