import type { ClientFrame, ServerFrame } from '@/types/api';

import { getApiUrl } from './client';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

export interface Socket {
  /** Valid only after the `auth.accepted` frame. */
  sendFrame: (frame: ClientFrame) => void;
  /** Closes the socket without calling `onDisconnect`. */
  close: () => void;
}

interface SocketOptions {
  token: string;
  onFrame: (frame: ServerFrame) => void;
  onDisconnect: () => void;
}

/**
 * Opens and authenticates one connection to /ws. The server answers every client frame, so a missing
 * response reveals a half-open connection, which the operating system takes minutes to report.
 */
export function openSocket({ token, onFrame, onDisconnect }: SocketOptions): Socket {
  const webSocket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/ws`);
  let isAwaitingResponse = true;
  let timer = setTimeout(handleDisconnect, RESPONSE_TIMEOUT_MS);

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendFrame(frame: ClientFrame): void {
    webSocket.send(JSON.stringify(frame));
    if (!isAwaitingResponse) restartTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    isAwaitingResponse = true;
  }

  function close(): void {
    clearTimeout(timer);
    webSocket.onopen = null;
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  }

  function handleDisconnect(): void {
    close();
    onDisconnect();
  }

  webSocket.onopen = () => sendFrame({ type: 'auth', token });
  webSocket.onmessage = (event) => {
    isAwaitingResponse = false;
    restartTimer(() => sendFrame({ type: 'ping' }), PING_INTERVAL_MS);
    onFrame(JSON.parse(event.data) as ServerFrame);
  };
  // A close event follows every error event.
  webSocket.onerror = () => undefined;
  webSocket.onclose = handleDisconnect;

  return { sendFrame, close };
}
