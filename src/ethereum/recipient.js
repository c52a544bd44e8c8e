import { ZeroAddress } from 'ethers';
import { AppError } from '../utils/errors';
import { parseAddress } from './address';
import { CONTRACTS, getToken } from './catalog';

export function createTokenRecipientError() {
  return new AppError('token_recipient', 'This is a token’s contract, not a wallet. Anything sent to it is lost.');
}

/** Like `parseAddress`, and also refuses the addresses that are known to lose whatever they receive. */
export function parseRecipient(text, settlementAddress) {
  const address = parseAddress(text);
  if (address === ZeroAddress) {
    throw new AppError('zero_recipient', 'Nobody owns the zero address. Anything sent to it is lost.');
  }
  if (getToken(address)) {
    throw createTokenRecipientError();
  }
  if (Object.values(CONTRACTS).includes(address) || address.toLowerCase() === settlementAddress.toLowerCase()) {
    throw new AppError('contract_recipient', 'This is a trading contract, not a wallet. Anything sent to it is lost.');
  }
  return address;
}
