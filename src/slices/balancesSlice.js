import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { calculateRemainder } from '../ethereum/fees';
import { calculatePendingOutflow } from '../ethereum/transactionRecord';
import { selectPendingTransactions } from './transactionsSlice';
import { selectActiveWallet, walletRemoved } from './walletsSlice';

export const balancesSlice = createSlice({
  name: 'balances',
  initialState: { byWalletId: {}, errorByWalletId: {} },
  reducers: {
    balancesReceived(state, { payload: { walletId, balances, updatedAt } }) {
      const cachedBalances = state.byWalletId[walletId]?.balances;
      // An unchanged map keeps its identity, so that a poll does not rerender the token list.
      state.byWalletId[walletId] = {
        balances: shallowEqual(cachedBalances, balances) ? cachedBalances : balances,
        updatedAt,
      };
      delete state.errorByWalletId[walletId];
    },
    balancesFailed(state, { payload: { walletId, message } }) {
      state.errorByWalletId[walletId] = message;
    },
  },
  extraReducers: builder => {
    builder.addCase(walletRemoved, (state, { payload: walletId }) => {
      delete state.byWalletId[walletId];
      delete state.errorByWalletId[walletId];
    });
  },
});

export const { balancesReceived, balancesFailed } = balancesSlice.actions;

/** Selects `{ [tokenAddress]: raw }`, or null before the wallet's first response. */
export function selectWalletBalances(state, walletId) {
  return state.balances.byWalletId[walletId]?.balances ?? null;
}

export function selectBalances(state) {
  return selectWalletBalances(state, selectActiveWallet(state)?.id);
}

/** Selects the active wallet's balance as a bigint, or null while it is unknown. */
export function selectBalance(state, tokenAddress) {
  const raw = selectBalances(state)?.[tokenAddress];
  return raw === undefined ? null : BigInt(raw);
}

/** Like `selectBalance`, less what the wallet's pending transactions can spend. */
export function selectSpendableBalance(state, tokenAddress) {
  const balance = selectBalance(state, tokenAddress);
  if (balance === null) {
    return null;
  }
  return calculateRemainder(balance, calculatePendingOutflow(selectPendingTransactions(state), tokenAddress));
}

export function selectBalancesUpdatedAt(state) {
  return state.balances.byWalletId[selectActiveWallet(state)?.id]?.updatedAt ?? null;
}

export function selectBalancesError(state) {
  return state.balances.errorByWalletId[selectActiveWallet(state)?.id] ?? null;
}
