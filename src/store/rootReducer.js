import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from '../slices/accountSlice';
import { alertsSlice } from '../slices/alertsSlice';
import { balancesSlice } from '../slices/balancesSlice';
import { chartSlice } from '../slices/chartSlice';
import { connectionSlice } from '../slices/connectionSlice';
import { contactsSlice } from '../slices/contactsSlice';
import { lockSlice } from '../slices/lockSlice';
import { ordersSlice } from '../slices/ordersSlice';
import { pricesSlice } from '../slices/pricesSlice';
import { redemptionsSlice } from '../slices/redemptionsSlice';
import { settingsSlice } from '../slices/settingsSlice';
import { transactionsSlice } from '../slices/transactionsSlice';
import { transfersSlice } from '../slices/transfersSlice';
import { walletsSlice } from '../slices/walletsSlice';
import { watchlistSlice } from '../slices/watchlistSlice';
import { stateRestored } from './persistence';

const reduceSlices = combineSlices(
  accountSlice,
  alertsSlice,
  balancesSlice,
  chartSlice,
  connectionSlice,
  contactsSlice,
  lockSlice,
  ordersSlice,
  pricesSlice,
  redemptionsSlice,
  settingsSlice,
  transactionsSlice,
  transfersSlice,
  walletsSlice,
  watchlistSlice,
);

export function rootReducer(state, action) {
  if (!stateRestored.match(action)) return reduceSlices(state, action);
  const mergedEntries = Object.entries(state).map(([name, fields]) => [name, { ...fields, ...action.payload[name] }]);
  return Object.fromEntries(mergedEntries);
}
