import { MINUTE_MS, SECOND_MS } from '../../constants/time.constants';

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
}

/** A WebSocket that reconnects with jittered exponential backoff until it is closed. */
export function openReconnectingSocket(
  url: string,
  { onOpen, onMessage }: SocketListeners,
) {
  let backoffMs = INITIAL_BACKOFF_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = openConnection();

  function openConnection(): WebSocket {
    const connection = new WebSocket(url);
    connection.onopen = onOpen;
    connection.onmessage = event => {
      // Only a message proves the connection: a server may accept and then fail.
      backoffMs = INITIAL_BACKOFF_MS;
      onMessage(String(event.data));
    };
    connection.onclose = () => {
      const delayMs = backoffMs * (0.5 + Math.random() / 2);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      reconnectTimer = setTimeout(() => (socket = openConnection()), delayMs);
    };
    return connection;
  }

  function closeConnection(): void {
    clearTimeout(reconnectTimer);
    const connection = socket;
    connection.onclose = null;
    connection.onmessage = null;
    // Android ignores `close` until the handshake has finished.
    connection.onopen = () => connection.close();
    connection.close();
  }

  return {
    /** Drops `text` while disconnected. */
    send(text: string): void {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(text);
      }
    },
    /** Skips the backoff, and replaces a connection that a network change may have broken. */
    reconnect(): void {
      closeConnection();
      socket = openConnection();
    },
    close: closeConnection,
  };
}
