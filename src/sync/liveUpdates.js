const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 20_000;
const TOKEN_REVOKED_CLOSE_CODE = 1008;

/**
 * Keeps a WebSocket open and calls `onChange` whenever a sync may find something new. Returns a
 * function that closes the socket and stops reconnecting.
 *
 * @param {() => Promise<WebSocket>} openSocket
 */
export function connectLiveUpdates(openSocket, onChange) {
  let socket = null;
  let reconnectTimer = null;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function scheduleReconnect() {
    if (isStopped) return;
    // The jitter spreads out the devices that a server restart disconnected together.
    reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function reportChange() {
    if (!isStopped) onChange();
  }

  function attachSocket(openedSocket) {
    socket = openedSocket;
    // A failed connection fires `error` and then `close`; only the first one reconnects.
    function handleDisconnect(event) {
      if (socket !== openedSocket) return;
      socket = null;
      if (event.code === TOKEN_REVOKED_CLOSE_CODE) reportChange();
      scheduleReconnect();
    }
    socket.onopen = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      // Nothing announced the changes made while the socket was closed.
      reportChange();
    };
    socket.onmessage = reportChange;
    socket.onerror = handleDisconnect;
    socket.onclose = handleDisconnect;
    if (isStopped) socket.close();
  }

  async function connect() {
    try {
      attachSocket(await openSocket());
    } catch (error) {
      console.error(error);
      scheduleReconnect();
    }
  }

  connect();
  return function disconnect() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
