import { createSelector, createSlice } from '@reduxjs/toolkit';
import { signedOut } from './accountSlice';

export const MAX_ACTIVE_ALERT_COUNT = 30;

const initialState = { items: [], isLoaded: false };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsReceived(state, { payload: alerts }) {
      state.items = alerts;
      state.isLoaded = true;
    },
    alertActivated(state, { payload: alert }) {
      state.items = [alert, ...state.items.filter(({ id }) => id !== alert.id)];
    },
    alertDeleted(state, { payload: alertId }) {
      state.items = state.items.filter(({ id }) => id !== alertId);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectAlerts: state => state.items,
    selectAlert: (state, alertId) => state.items.find(({ id }) => id === alertId),
    selectAreAlertsLoaded: state => state.isLoaded,
  },
});

export const { alertsReceived, alertActivated, alertDeleted } = alertsSlice.actions;
export const { selectAlerts, selectAlert, selectAreAlertsLoaded } = alertsSlice.selectors;

export const selectActiveAlerts = createSelector([selectAlerts], alerts =>
  alerts.filter(alert => alert.status === 'active'),
);
