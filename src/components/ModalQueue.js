import { createContext, useContext, useEffect, useId, useReducer } from 'react';

const StateContext = createContext(null);
const DispatchContext = createContext(null);

const INITIAL_STATE = { requestIds: [], mountedId: null, suspensionCount: 0 };

function reduceQueue(state, { type, id }) {
  switch (type) {
    case 'requested':
      return { ...state, requestIds: [...state.requestIds, id] };
    case 'withdrawn':
      return { ...state, requestIds: state.requestIds.filter(requestId => requestId !== id) };
    case 'mounted':
      return { ...state, mountedId: id };
    case 'unmounted':
      return state.mountedId === id ? { ...state, mountedId: null } : state;
    case 'suspended':
      return { ...state, suspensionCount: state.suspensionCount + 1 };
    case 'resumed':
      return { ...state, suspensionCount: state.suspensionCount - 1 };
  }
}

/** iOS ignores a modal that opens while another is mounted, so modals are presented one at a time, newest first. */
export function ModalQueueProvider({ children }) {
  const [state, dispatch] = useReducer(reduceQueue, INITIAL_STATE);
  return (
    <DispatchContext value={dispatch}>
      <StateContext value={state}>{children}</StateContext>
    </DispatchContext>
  );
}

/** Queues a modal while `isRequested`. The modal opens on `isPresented` and calls `releaseModal` once it has closed. */
export function useModalQueue(isRequested) {
  const id = useId();
  const { requestIds, mountedId, suspensionCount } = useContext(StateContext);
  const dispatch = useContext(DispatchContext);
  const isNewest = requestIds.at(-1) === id;
  const isBlocked = suspensionCount > 0 || (mountedId !== null && mountedId !== id);
  const isPresented = isRequested && isNewest && !isBlocked;

  useEffect(() => {
    if (!isRequested) return undefined;
    dispatch({ type: 'requested', id });
    return () => dispatch({ type: 'withdrawn', id });
  }, [dispatch, id, isRequested]);

  useEffect(() => {
    if (isPresented) dispatch({ type: 'mounted', id });
  }, [dispatch, id, isPresented]);

  useEffect(() => () => dispatch({ type: 'unmounted', id }), [dispatch, id]);

  return { isPresented, releaseModal: () => dispatch({ type: 'unmounted', id }) };
}

/** Returns whether a modal is open, waiting or still closing, or an overlay has suspended modals. */
export function useHasOpenModal() {
  const { requestIds, mountedId, suspensionCount } = useContext(StateContext);
  return requestIds.length > 0 || mountedId !== null || suspensionCount > 0;
}

/** Returns whether a modal is on screen, which includes its closing animation. */
export function useIsModalMounted() {
  return useContext(StateContext).mountedId !== null;
}

/** Hides every modal while `isSuspended`, since a native modal would cover the lock screen. */
export function useSuspendModals(isSuspended) {
  const dispatch = useContext(DispatchContext);
  useEffect(() => {
    if (!isSuspended) return undefined;
    dispatch({ type: 'suspended' });
    return () => dispatch({ type: 'resumed' });
  }, [dispatch, isSuspended]);
}
