import { combineSlices } from '@reduxjs/toolkit';
import { balancesSlice } from '../slices/balancesSlice';
import { chartSlice } from '../slices/chartSlice';
import { connectionSlice } from '../slices/connectionSlice';
import { contactsSlice } from '../slices/contactsSlice';
import { lockSlice } from '../slices/lockSlice';
import { pricesSlice } from '../slices/pricesSlice';
import { settingsSlice } from '../slices/settingsSlice';
import { transactionsSlice } from '../slices/transactionsSlice';
import { transfersSlice } from '../slices/transfersSlice';
import { walletsSlice } from '../slices/walletsSlice';
import { watchlistSlice } from '../slices/watchlistSlice';
import { stateRestored } from './persistence';

const reduceSlices = combineSlices(
  balancesSlice,
  chartSlice,
  connectionSlice,
  contactsSlice,
  lockSlice,
  pricesSlice,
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
