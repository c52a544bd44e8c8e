import { createSelector, createSlice } from '@reduxjs/toolkit';
import { AppError } from '../utils/errors';
import { signedOut } from './accountSlice';

const initialState = { items: [], isLoaded: false, error: null };

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    ordersReceived(state, { payload: orders }) {
      return { items: orders, isLoaded: true, error: null };
    },
    ordersFailed(state, { payload: error }) {
      state.error = error;
    },
    orderReceived(state, { payload: order }) {
      state.items = [order, ...state.items.filter(item => item.id !== order.id)];
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectOrders: state => state.items,
    selectAreOrdersLoaded: state => state.isLoaded,
    selectOrdersError: createSelector(
      state => state.error,
      error => error && new AppError(error.code, error.message),
    ),
  },
});

export const { ordersReceived, ordersFailed, orderReceived } = ordersSlice.actions;
export const { selectOrders, selectAreOrdersLoaded, selectOrdersError } = ordersSlice.selectors;

/** Selects the open orders of all the profile's wallets. */
export const selectOpenOrders = createSelector(selectOrders, orders => orders.filter(order => order.status === 'open'));

/** Selects how much of `tokenAddress` the open orders of the wallet `maker` sell together, as a bigint. */
export function selectCommittedAmount(state, maker, tokenAddress) {
  return selectOpenOrders(state)
    .filter(order => order.maker === maker && order.srcToken === tokenAddress)
    .reduce((sum, order) => sum + BigInt(order.srcAmount), 0n);
}
