import { createSlice } from '@reduxjs/toolkit';

const initialState = { items: [], activeWalletId: null };

function ensureActiveWallet(state) {
  if (!state.items.some(wallet => wallet.id === state.activeWalletId)) {
    state.activeWalletId = state.items[0]?.id ?? null;
  }
}

/** The public details of each wallet. The vault is the source of truth; this copy shows what the vault has lost. */
export const walletsSlice = createSlice({
  name: 'wallets',
  initialState,
  reducers: {
    walletsLoaded(state, { payload: vaultWallets }) {
      const missingWallets = state.items.filter(({ id }) => !vaultWallets.some(wallet => wallet.id === id));
      state.items = [
        ...vaultWallets.map(wallet => ({ ...wallet, needsRestore: false })),
        ...missingWallets.map(wallet => ({ ...wallet, needsRestore: true })),
      ].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
      ensureActiveWallet(state);
    },
    walletAdded(state, { payload: wallet }) {
      const index = state.items.findIndex(({ id }) => id === wallet.id);
      if (index === -1) {
        state.items.push(wallet);
      } else {
        state.items[index] = wallet;
      }
      state.activeWalletId = wallet.id;
    },
    walletUpdated(state, { payload: wallet }) {
      state.items = state.items.map(item => (item.id === wallet.id ? wallet : item));
    },
    walletSelected(state, { payload: walletId }) {
      state.activeWalletId = walletId;
    },
    walletRemoved(state, { payload: walletId }) {
      state.items = state.items.filter(wallet => wallet.id !== walletId);
      ensureActiveWallet(state);
    },
  },
});

export const { walletsLoaded, walletAdded, walletUpdated, walletSelected, walletRemoved } = walletsSlice.actions;

export const selectWallets = state => state.wallets.items;
export const selectHasWallets = state => state.wallets.items.length > 0;
export const selectWalletById = (state, walletId) => state.wallets.items.find(wallet => wallet.id === walletId);
export const selectActiveWallet = state => selectWalletById(state, state.wallets.activeWalletId);

/** A PIN exists for as long as the vault holds a wallet. */
export const selectHasPin = state => state.wallets.items.some(wallet => !wallet.needsRestore);
