import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { registerAccountListeners } from '../actions/accountListeners';
import { registerChainListeners } from '../actions/chainListeners';
import { registerConnectionListeners } from '../actions/connectionListeners';
import { registerPricesListeners } from '../actions/pricesListeners';
import { registerProfileSocketListeners } from '../actions/profileSocketListeners';
import { rootReducer } from './rootReducer';

const LISTENER_REGISTRATIONS = [
  registerAccountListeners,
  registerChainListeners,
  registerConnectionListeners,
  registerPricesListeners,
  registerProfileSocketListeners,
];

/** Thunks and listeners receive `services` as their extra argument. */
export function createStore(services) {
  const listeners = createListenerMiddleware({ extra: services });
  LISTENER_REGISTRATIONS.forEach(registerListeners => registerListeners(listeners.startListening));

  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would walk the whole transaction history on every price tick.
        immutableCheck: false,
        serializableCheck: { ignoreState: true },
      }).prepend(listeners.middleware),
  });
}
