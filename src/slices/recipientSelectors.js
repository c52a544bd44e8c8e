import { createSelector } from '@reduxjs/toolkit';
import { isLookalikeAddress } from '../ethereum/address';
import { selectContacts } from './contactsSlice';
import { selectAllTransactions } from './transactionsSlice';
import { selectWallets } from './walletsSlice';

/** Selects a Map from each wallet's and contact's address to its name. */
export const selectAddressNames = createSelector(
  [selectContacts, selectWallets],
  (contacts, wallets) => new Map([...contacts, ...wallets].map(({ address, name }) => [address, name])),
);

/**
 * Selects `{ address, sentAt }` for each address that this device has sent to, newest first. Incoming transfers are
 * not a source, because anyone can make one.
 */
export const selectRecentRecipients = createSelector([selectAllTransactions], transactions => {
  const sends = transactions.filter(({ kind, status }) => kind === 'send' && status !== 'failed');
  const sentAtByAddress = new Map(sends.map(({ to, createdAt }) => [to, Date.parse(createdAt)]));
  return [...sentAtByAddress]
    .map(([address, sentAt]) => ({ address, sentAt }))
    .sort((first, second) => second.sentAt - first.sentAt);
});

/** Selects the known address that `address` imitates, if any. An address that the user has named is trusted. */
export function selectImitatedAddress(state, address) {
  const names = selectAddressNames(state);
  if (names.has(address)) {
    return undefined;
  }
  const knownAddresses = [...names.keys(), ...selectRecentRecipients(state).map(recipient => recipient.address)];
  return knownAddresses.find(knownAddress => isLookalikeAddress(address, knownAddress));
}
