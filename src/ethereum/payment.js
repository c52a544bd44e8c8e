import { AppError } from '../utils/errors';
import { ETHER_ADDRESS, getToken } from './catalog';
import { parsePaymentUri } from './paymentUri';

const NETWORK_NAMES = {
  1: 'Ethereum mainnet',
  10: 'Optimism',
  56: 'BNB Smart Chain',
  100: 'Gnosis',
  137: 'Polygon',
  324: 'ZKsync Era',
  8453: 'Base',
  42161: 'Arbitrum',
  43114: 'Avalanche',
  59144: 'Linea',
  11155111: 'Sepolia',
};

/**
 * Checks a scanned, pasted or linked payment against the app's chain and catalog, and returns the Send screen's
 * parameters. `tokenAddress` is null when the payment names only a recipient.
 */
export function resolvePayment(text, expectedChainId) {
  const { recipient, tokenAddress, amount, chainId } = parsePaymentUri(text);
  if (chainId !== null && chainId !== expectedChainId) {
    const networkName = NETWORK_NAMES[chainId] ?? `network ${chainId}`;
    throw new AppError('unsupported_chain', `This request is for ${networkName}. Koban can’t send on that network.`);
  }
  if (tokenAddress !== null && !getToken(tokenAddress)) {
    throw new AppError('unknown_token', `This request is for a token that Koban doesn’t list: ${tokenAddress}`);
  }

  if (amount === null) {
    return { recipient, tokenAddress, amount: null };
  }
  return { recipient, tokenAddress: tokenAddress ?? ETHER_ADDRESS, amount: amount.toString() };
}
