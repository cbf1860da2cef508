import type {SocketOptions, Unsubscribe} from './types';

export function openWebSocket({url, protocols, onMessage, onClose}: SocketOptions): Unsubscribe {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = event => onMessage(String(event.data));
  // A failure raises `error` and then `close`, so one handler covers both.
  socket.onclose = () => onClose();
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
