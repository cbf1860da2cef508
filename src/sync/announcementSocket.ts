import type {Schemas} from '../models/types';
import type {CoreServices, Unsubscribe} from '../services/types';
import {getRetryDelayMs} from './backoff';

/** The server sends at least every 25 s. Android reports no error for a dead connection. */
const SILENCE_TIMEOUT_MS = 60_000;

export interface AnnouncementSocket {
  isOpen(): boolean;
  /** Drops any current connection, and connects at once. */
  connect(): void;
  close(): void;
}

interface SocketListeners {
  getToken(): string;
  onAnnouncement(announcement: Schemas['Announcement']): void;
  /** Called when an open socket closes, which is also how the server signs a device out. */
  onDisconnect(): void;
}

export function createAnnouncementSocket(
  services: CoreServices,
  listeners: SocketListeners,
): AnnouncementSocket {
  let closeConnection: Unsubscribe | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let isOpen = false;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = services.clock.schedule(callback, delayMs);
  }

  function close(): void {
    cancelTimer?.();
    closeConnection?.();
    closeConnection = undefined;
    isOpen = false;
  }

  function handleMessage(text: string): void {
    isOpen = true;
    failureCount = 0;
    setTimer(handleClose, SILENCE_TIMEOUT_MS);
    listeners.onAnnouncement(JSON.parse(text));
  }

  function handleClose(): void {
    const wasOpen = isOpen;
    close();
    failureCount += 1;
    setTimer(connect, getRetryDelayMs(failureCount, services.random));
    if (wasOpen) {
      listeners.onDisconnect();
    }
  }

  function connect(): void {
    close();
    setTimer(handleClose, SILENCE_TIMEOUT_MS);
    closeConnection = services.openSocket({
      url: `${services.serverUrl.replace(/^http/, 'ws')}/sync/socket`,
      protocols: ['awning', listeners.getToken()],
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  return {isOpen: () => isOpen, connect, close};
}
