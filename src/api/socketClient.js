/** @typedef {import('./schema').components['schemas']} Schemas */

// The server sends a heartbeat every 15 seconds.
export const HEARTBEAT_TIMEOUT_MS = 40_000;
export const CONNECT_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 1_000;
export const MAX_BACKOFF_MS = 30_000;

/** @returns {?Schemas['SocketEvent'][]} The events other than heartbeats, or null for a malformed frame. */
function parseFrame(text) {
  try {
    return JSON.parse(text).filter(event => event.type !== 'heartbeat');
  } catch {
    return null;
  }
}

/** A WebSocket to the API. Between `connect` and `disconnect` it reconnects by itself. */
export function createSocketClient({ apiUrl }) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws`;
  let handlers = null;
  let socket = null;
  // Holds the connect timeout, the heartbeat timeout or the reconnection delay. Only one applies at a time.
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = scheduleReconnect;
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  function handleOpen() {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    handlers.onStatusChange(true);
  }

  function handleMessage({ data }) {
    const events = parseFrame(data);
    if (events === null) {
      scheduleReconnect();
      return;
    }
    // Reset here and not on open, so that a server that accepts and then closes is still backed off from.
    failureCount = 0;
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    if (events.length > 0) {
      handlers.onEvents(events);
    }
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) {
      return;
    }
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
    handlers.onStatusChange(false);
  }

  function scheduleReconnect() {
    closeSocket();
    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    failureCount += 1;
    // The jitter spreads out the clients of a restarted server.
    restartTimer(openSocket, backoffMs * (0.5 + Math.random() / 2));
  }

  return {
    connect({ onEvents, onStatusChange }) {
      closeSocket();
      handlers = { onEvents, onStatusChange };
      failureCount = 0;
      openSocket();
    },

    disconnect: closeSocket,

    /**
     * Drops `message` unless the socket is open. Callers send their state again on each open.
     * @param {Schemas['SubscribeMessage'] | Schemas['AuthenticateMessage']} message
     */
    send(message) {
      if (socket?.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(message));
      }
    },
  };
}
