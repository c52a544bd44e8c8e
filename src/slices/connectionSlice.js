import { createAction, createSlice } from '@reduxjs/toolkit';

/** Carries one array of socket events. Slices handle their own event types in `extraReducers`. */
export const eventsReceived = createAction('connection/eventsReceived', events => ({
  payload: events,
  meta: { receivedAt: Date.now() },
}));

/** Asks every domain to refetch: on start, on foreground, after a reconnect and on each fallback poll. */
export const syncRequested = createAction('connection/syncRequested');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    isSocketOpen: false,
    isProfileSocketOpen: false,
    isForeground: false,
  },
  reducers: {
    connectivityChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    reachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
    socketStatusChanged(state, { payload: isSocketOpen }) {
      state.isSocketOpen = isSocketOpen;
    },
    profileSocketStatusChanged(state, { payload: isProfileSocketOpen }) {
      state.isProfileSocketOpen = isProfileSocketOpen;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
    selectIsSocketOpen: state => state.isSocketOpen,
    selectIsProfileSocketOpen: state => state.isProfileSocketOpen,
    selectCanSync: state => state.isForeground && state.hasNetwork,
  },
});

export const {
  connectivityChanged,
  reachabilityChanged,
  socketStatusChanged,
  profileSocketStatusChanged,
  foregroundChanged,
} = connectionSlice.actions;
export const { selectIsOffline, selectIsSocketOpen, selectIsProfileSocketOpen, selectCanSync } =
  connectionSlice.selectors;

/** Returns a listener predicate that matches a frame containing any of `eventTypes`. */
export function matchEvent(...eventTypes) {
  return action => eventsReceived.match(action) && action.payload.some(event => eventTypes.includes(event.type));
}
