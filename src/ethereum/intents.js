import { ETHER_ADDRESS, WETH } from './catalog';
import { encodeApprove, encodeDeposit, encodeTransfer, encodeWithdraw } from './erc20';

/**
 * What a transaction does, before it has a nonce and fees. Amounts are decimal strings of base units.
 *
 * @typedef {object} Intent
 * @property {'send'|'swap'|'approve'|'wrap'|'unwrap'|'cancelOrder'} kind
 * @property {string} fromToken
 * @property {?string} toToken
 * @property {string} amountIn
 * @property {?string} amountOut
 * @property {string} to The recipient, spender or contract that the user sees.
 * @property {{ to: string, data: string, value: string }} call The fields that are signed.
 * @property {boolean} [isMax] The fee comes out of the amount if the ether balance cannot cover both.
 * @property {boolean} [isCancellation] `call` only consumes the nonce of the transaction that the rest describes.
 * @property {string} [minAmountOut] Swaps only.
 * @property {number} [deadline] Swaps only, in Unix seconds.
 */

export function createSendIntent({ token, recipient, amount, isMax = false }) {
  const amountIn = amount.toString();
  const call =
    token.address === ETHER_ADDRESS
      ? { to: recipient, data: '0x', value: amountIn }
      : { to: token.address, data: encodeTransfer(recipient, amount), value: '0' };
  return {
    kind: 'send',
    fromToken: token.address,
    toToken: null,
    amountIn,
    amountOut: null,
    to: recipient,
    call,
    isMax,
  };
}

export function createApproveIntent({ token, spender, amount }) {
  return {
    kind: 'approve',
    fromToken: token.address,
    toToken: null,
    amountIn: amount.toString(),
    amountOut: null,
    to: spender,
    call: { to: token.address, data: encodeApprove(spender, amount), value: '0' },
  };
}

export function createWrapIntent(amount) {
  return {
    kind: 'wrap',
    fromToken: ETHER_ADDRESS,
    toToken: WETH.address,
    amountIn: amount.toString(),
    amountOut: amount.toString(),
    to: WETH.address,
    call: { to: WETH.address, data: encodeDeposit(), value: amount.toString() },
  };
}

export function createUnwrapIntent(amount) {
  return {
    kind: 'unwrap',
    fromToken: WETH.address,
    toToken: ETHER_ADDRESS,
    amountIn: amount.toString(),
    amountOut: amount.toString(),
    to: WETH.address,
    call: { to: WETH.address, data: encodeWithdraw(amount), value: '0' },
  };
}

/** Replaces the call of `intent` by an empty one to `target`. */
export function createCancellationIntent(intent, target) {
  const { kind, fromToken, toToken, amountIn, amountOut, to } = intent;
  const call = { to: target, data: '0x', value: '0' };
  return { kind, fromToken, toToken, amountIn, amountOut, to, call, isCancellation: true };
}

export function isPastDeadline(intent, nowMs) {
  return Boolean(intent.deadline) && nowMs >= intent.deadline * 1000;
}
