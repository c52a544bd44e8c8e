import { CONTRACTS, TOKENS } from './generated/catalog.js';

/**
 * @typedef {object} Token
 * @property {string} address Checksummed; `ETHER_ADDRESS` for ether.
 * @property {string} symbol
 * @property {string} name
 * @property {number} decimals
 * @property {string} priceId Key of the token's price. ETH and WETH share one.
 * @property {string} logoUrl Key of the token's logo in `TOKEN_LOGOS`.
 * @property {boolean} swappable
 * @property {boolean} requiresApprovalReset Whether a nonzero allowance must be set to zero before it can change.
 */

export { CONTRACTS, TOKENS };

const tokensByAddress = new Map(TOKENS.map(token => [token.address.toLowerCase(), token]));
const tokensBySymbol = new Map(TOKENS.map(token => [token.symbol, token]));

/** @returns {Token | undefined} The catalog token at `address`, which may be in any letter case. */
export function getToken(address) {
  return tokensByAddress.get(address.toLowerCase());
}

/** @returns {Token | undefined} */
export function getTokenBySymbol(symbol) {
  return tokensBySymbol.get(symbol);
}

export const ETHER = getTokenBySymbol('ETH');
export const WETH = getTokenBySymbol('WETH');
/** The placeholder that stands for ether wherever a token address is expected (ERC-7528). */
export const ETHER_ADDRESS = ETHER.address;
