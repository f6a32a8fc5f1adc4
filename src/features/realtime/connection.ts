import { focusManager, onlineManager } from '@tanstack/react-query';

import { openSocket, type Socket } from '@/services/socket';
import type { ServerFrame } from '@/types/api';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

interface ConnectionOptions {
  token: string;
  /** Called for each authenticated socket. The returned function runs when that socket closes. */
  onConnect: (socket: Socket) => () => void;
  /** Called when a socket closes before it is authenticated. */
  onConnectFailure: () => void;
  onFrame: (frame: ServerFrame) => void;
}

/** Exponential backoff. The jitter spreads out the clients of a server that has restarted. */
export function getReconnectDelayMs(failureCount: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (backoffMs * (1 + Math.random())) / 2;
}

/** Keeps one socket open whenever the app is online. Returns the function that stops it. */
export function startConnection({
  token,
  onConnect,
  onConnectFailure,
  onFrame,
}: ConnectionOptions): () => void {
  let socket: Socket | null = null;
  let cleanUpConnection: (() => void) | null = null;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    cleanUpConnection?.();
    cleanUpConnection = null;
    socket?.close();
    socket = null;
  }

  function reconnect(): void {
    disconnect();
    if (!onlineManager.isOnline()) return;
    socket = openSocket({ token, onFrame: handleFrame, onDisconnect: handleDisconnect });
  }

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === 'auth.accepted' && socket) {
      failureCount = 0;
      cleanUpConnection = onConnect(socket);
    }
    onFrame(frame);
  }

  function handleDisconnect(): void {
    const wasAuthenticated = cleanUpConnection !== null;
    disconnect();
    reconnectTimer = setTimeout(reconnect, getReconnectDelayMs(failureCount));
    failureCount += 1;
    if (!wasAuthenticated) onConnectFailure();
  }

  // A suspended app's socket may have died without a close event.
  function handleFocusChange(isFocused: boolean): void {
    if (!isFocused) return;
    if (cleanUpConnection) socket?.sendFrame({ type: 'ping' });
    else reconnect();
  }

  const unsubscribeFromOnline = onlineManager.subscribe(reconnect);
  const unsubscribeFromFocus = focusManager.subscribe(handleFocusChange);
  reconnect();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    disconnect();
  };
}
