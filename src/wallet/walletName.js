import { AppError } from '../utils/errors';

const MAX_WALLET_NAME_LENGTH = 30;

function isNameTaken(name, wallets) {
  return wallets.some(wallet => wallet.name.toLowerCase() === name.toLowerCase());
}

/** Returns "Main wallet" for the first wallet, and the first unused "Wallet N" after that. */
export function createWalletName(wallets) {
  if (wallets.length === 0) {
    return 'Main wallet';
  }
  let number = wallets.length + 1;
  while (isNameTaken(`Wallet ${number}`, wallets)) {
    number += 1;
  }
  return `Wallet ${number}`;
}

/** Returns `text` with its white space collapsed. Names are unique, because confirmations identify a wallet by name. */
export function parseWalletName(text, otherWallets) {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name === '') {
    throw new AppError('empty_name', 'Enter a name.');
  }
  if ([...name].length > MAX_WALLET_NAME_LENGTH) {
    throw new AppError('name_too_long', `A name can have up to ${MAX_WALLET_NAME_LENGTH} characters.`);
  }
  if (isNameTaken(name, otherWallets)) {
    throw new AppError('duplicate_name', 'Another wallet already has this name.');
  }
  return name;
}
