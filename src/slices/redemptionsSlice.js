import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './accountSlice';

const initialState = { items: [] };

export const redemptionsSlice = createSlice({
  name: 'redemptions',
  initialState,
  reducers: {
    redemptionsReceived(state, { payload: redemptions }) {
      // The server never removes a redemption, so one that is missing was created after the list was read.
      const newerItems = state.items.filter(item => !redemptions.some(({ id }) => id === item.id));
      state.items = [...newerItems, ...redemptions];
    },
    redemptionCreated(state, { payload: redemption }) {
      if (!state.items.some(({ id }) => id === redemption.id)) state.items.unshift(redemption);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectRedemptions: state => state.items,
    selectRedemption: (state, redemptionId) => state.items.find(({ id }) => id === redemptionId),
  },
});

export const { redemptionsReceived, redemptionCreated } = redemptionsSlice.actions;
export const { selectRedemptions, selectRedemption } = redemptionsSlice.selectors;
