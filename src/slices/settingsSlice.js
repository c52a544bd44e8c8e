import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { currency: 'USD', appearance: 'system', areBalancesHidden: false, areSmallBalancesHidden: false },
  reducers: {
    currencyChanged(state, { payload: currency }) {
      state.currency = currency;
    },
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    balanceVisibilityToggled(state) {
      state.areBalancesHidden = !state.areBalancesHidden;
    },
    smallBalanceVisibilityToggled(state) {
      state.areSmallBalancesHidden = !state.areSmallBalancesHidden;
    },
  },
});

export const { currencyChanged, appearanceChanged, balanceVisibilityToggled, smallBalanceVisibilityToggled } =
  settingsSlice.actions;

export const selectCurrency = state => state.settings.currency;
export const selectAppearance = state => state.settings.appearance;
export const selectAreBalancesHidden = state => state.settings.areBalancesHidden;
export const selectAreSmallBalancesHidden = state => state.settings.areSmallBalancesHidden;
