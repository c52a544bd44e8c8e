/**
 * The format version of every stored slice. Changing a field's shape needs a new version and a migration: every release
 * must open test/stateVersion1.json.
 */
export const STATE_VERSION = 1;

/** The fields of each slice that survive a restart, in the order in which they are written. */
export const PERSISTED_FIELDS = {
  settings: ['currency', 'appearance', 'areBalancesHidden', 'areSmallBalancesHidden'],
  wallets: ['items', 'activeWalletId'],
  transactions: ['items'],
  transfers: ['itemsByWalletId', 'subscriptionByWalletId', 'pendingDeletions'],
  contacts: ['items'],
  watchlist: ['tokenAddresses', 'syncedTokenAddresses', 'pendingUpdate'],
  chart: ['range', 'intervalByRange', 'type', 'indicatorIds'],
  account: ['profile', 'email', 'lastAccountId'],
  alerts: ['items', 'isLoaded'],
  redemptions: ['items'],
  orders: ['items', 'isLoaded'],
  balances: ['byWalletId'],
  prices: ['currency', 'quotes', 'sparklines', 'fetchedAt'],
};

/** The minimum time between automatic saves of slices that change on every block. */
export const SAVE_INTERVALS_MS = { prices: 30_000 };
