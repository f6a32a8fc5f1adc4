import { focusManager, onlineManager } from '@tanstack/react-query';

import { setApiUrl } from '@/services/client';

import { getReconnectDelayMs, startConnection } from '../connection';

let sockets: FakeWebSocket[];
let stopConnection: () => void;

class FakeWebSocket {
  sentFrames: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor() {
    sockets.push(this);
  }

  send(payload: string) {
    this.sentFrames.push(JSON.parse(payload));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

function acceptLatestSocket() {
  const socket = sockets.at(-1)!;
  socket.onopen?.();
  socket.receiveFrame('auth.accepted');
  return socket;
}

/** Closes the latest socket and returns the time until the next one opens. */
function measureReconnectDelayMs() {
  const closeTimeMs = jest.now();
  sockets.at(-1)!.onclose?.();
  jest.advanceTimersToNextTimer();
  return jest.now() - closeTimeMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  setApiUrl('http://127.0.0.1');
  sockets = [];
  stopConnection = startConnection({
    token: 'token',
    onConnect: () => jest.fn(),
    onConnectFailure: jest.fn(),
    onFrame: jest.fn(),
  });
});

afterEach(() => stopConnection());

test('sends the session token as the first frame', () => {
  expect(acceptLatestSocket().sentFrames).toEqual([{ type: 'auth', token: 'token' }]);
});

test('doubles the reconnect delay up to 30 seconds', () => {
  for (const backoffMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const delayMs = measureReconnectDelayMs();

    expect(delayMs).toBeGreaterThanOrEqual(backoffMs / 2);
    expect(delayMs).toBeLessThanOrEqual(backoffMs);
  }
});

test('varies the reconnect delay at random', () => {
  expect(getReconnectDelayMs(2)).not.toBe(getReconnectDelayMs(2));
});

test('resets the reconnect delay once a socket is authenticated', () => {
  measureReconnectDelayMs();
  measureReconnectDelayMs();

  acceptLatestSocket();

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
});

test('replaces an idle socket that does not answer a ping', () => {
  const socket = acceptLatestSocket();

  jest.advanceTimersByTime(25_000 + 10_000 + 1000);

  expect(socket.isClosed).toBe(true);
  expect(sockets).toHaveLength(2);
});

test('keeps an idle socket that answers a ping', () => {
  const socket = acceptLatestSocket();
  jest.advanceTimersByTime(25_000);

  socket.receiveFrame('pong');
  jest.advanceTimersByTime(20_000);

  expect(socket.isClosed).toBe(false);
});

test('pings when the app returns to the foreground', () => {
  const socket = acceptLatestSocket();

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(socket.sentFrames.at(-1)).toEqual({ type: 'ping' });
});

test('opens no socket while offline and one at once when back online', () => {
  onlineManager.setOnline(false);
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);

  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after it is stopped', () => {
  acceptLatestSocket().onclose?.();

  stopConnection();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
