import { selectIsSignedIn } from '../slices/accountSlice';
import {
  eventsReceived,
  profileSocketStatusChanged,
  selectCanSync,
  selectIsProfileSocketOpen,
} from '../slices/connectionSlice';
import { getSessionToken } from './accountActions';

/** A profile's events have their own socket, so that no socket carries both the session token and a wallet's topics. */
export function registerProfileSocketListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) => selectNeedsSocket(state) !== selectNeedsSocket(previousState),
    effect: updateConnection,
  });
  startListening({ actionCreator: profileSocketStatusChanged, effect: sendSessionToken });
}

export function selectIsProfileSocketDown(state) {
  return selectNeedsSocket(state) && !selectIsProfileSocketOpen(state);
}

function selectNeedsSocket(state) {
  return selectCanSync(state) && selectIsSignedIn(state);
}

function updateConnection(action, { dispatch, getState, extra: { profileSocket } }) {
  if (!selectNeedsSocket(getState())) {
    profileSocket.disconnect();
    return;
  }
  profileSocket.connect({
    onEvents: events => dispatch(eventsReceived(events)),
    onStatusChange: isOpen => dispatch(profileSocketStatusChanged(isOpen)),
  });
}

async function sendSessionToken({ payload: isOpen }, { cancelActiveListeners, dispatch, pause, extra }) {
  cancelActiveListeners();
  if (isOpen) {
    const token = await pause(dispatch(getSessionToken()));
    extra.profileSocket.send({ type: 'authenticate', token });
  }
}
