import { concat, Interface, toBeHex } from 'ethers';
import { ETHER_ADDRESS } from './catalog';

export const routerInterface = new Interface([
  'function multicall(uint256 deadline, bytes[] calls) payable',
  'function exactInput((bytes path, address recipient, uint256 amountIn, uint256 amountOutMinimum) params) payable',
  'function swapExactTokensForTokens(uint256 amountIn, uint256 amountOutMin, address[] path, address to) payable',
  // These overloads pay the transaction's sender, so the calldata names no recipient.
  'function sweepToken(address token, uint256 amountMinimum) payable',
  'function unwrapWETH9(uint256 amountMinimum) payable',
  'function refundETH() payable',
]);

// Values to which SwapRouter02 gives a special meaning in its swap functions.
const SENDER_RECIPIENT = toBeHex(1, 20);
const ROUTER_RECIPIENT = toBeHex(2, 20);
const ROUTER_BALANCE_AMOUNT = 0n;

/** Returns SwapRouter02 calldata that reverts after `deadline` or if all routes together pay less than `minAmountOut`. */
export function encodeSwap(quote, { minAmountOut, deadline }) {
  const calls = [...encodeTrades(quote, minAmountOut), ...encodeRefunds(quote)];
  return routerInterface.encodeFunctionData('multicall', [deadline, calls]);
}

function encodeTrades({ routes, dstToken }, minAmountOut) {
  // A single route pays the sender directly, which saves a token transfer.
  if (routes.length === 1 && dstToken !== ETHER_ADDRESS) {
    return encodeRoute(routes[0], SENDER_RECIPIENT, minAmountOut);
  }
  const payout =
    dstToken === ETHER_ADDRESS
      ? routerInterface.encodeFunctionData('unwrapWETH9', [minAmountOut])
      : routerInterface.encodeFunctionData('sweepToken', [dstToken, minAmountOut]);
  return [...routes.flatMap(route => encodeRoute(route, ROUTER_RECIPIENT, 0n)), payout];
}

/** A V3 pool that runs out of liquidity takes only part of its input, and anyone may claim what stays in the router. */
function encodeRefunds({ routes, srcToken }) {
  const laterHops = routes.flatMap(route => route.hops.slice(1));
  const tokens = new Set(laterHops.filter(hop => hop.protocol === 'v3').map(hop => hop.srcToken));
  const refunds = [...tokens].map(token => routerInterface.encodeFunctionData('sweepToken', [token, 0n]));
  return srcToken === ETHER_ADDRESS ? [...refunds, routerInterface.encodeFunctionData('refundETH')] : refunds;
}

/** Returns one call for each run of hops in the same protocol. Each call spends what the one before it bought. */
function encodeRoute(route, recipient, minAmountOut) {
  const segments = splitByProtocol(route.hops);
  return segments.map((hops, index) => {
    const amountIn = index === 0 ? route.srcAmount : ROUTER_BALANCE_AMOUNT;
    return index === segments.length - 1
      ? encodeSegment(hops, amountIn, recipient, minAmountOut)
      : encodeSegment(hops, amountIn, ROUTER_RECIPIENT, 0n);
  });
}

function splitByProtocol(hops) {
  const segments = [];
  hops.forEach((hop, index) => {
    if (hop.protocol === hops[index - 1]?.protocol) {
      segments[segments.length - 1].push(hop);
    } else {
      segments.push([hop]);
    }
  });
  return segments;
}

function encodeSegment(hops, amountIn, recipient, minAmountOut) {
  const [{ protocol, srcToken }] = hops;
  if (protocol === 'v2') {
    const tokens = [srcToken, ...hops.map(hop => hop.dstToken)];
    return routerInterface.encodeFunctionData('swapExactTokensForTokens', [amountIn, minAmountOut, tokens, recipient]);
  }
  const path = concat([srcToken, ...hops.flatMap(hop => [toBeHex(hop.fee, 3), hop.dstToken])]);
  return routerInterface.encodeFunctionData('exactInput', [[path, recipient, amountIn, minAmountOut]]);
}
