import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createId } from '@/lib/createId';
import type { ApiErrorCode } from '@/lib/errors';

import type { Draft } from './draftStore';
import { onSessionEnd } from './sessionStore';

const MAX_ATTEMPT_COUNT = 3;
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  'offline',
  'timeout',
  'rate_limited',
  'internal_error',
];

export interface OutboxMessage extends Draft {
  id: string;
  threadId: string;
  senderId: string;
  failureCount: number;
  /** Present once the message has failed and waits for the user to retry or discard it. */
  errorCode?: ApiErrorCode;
}

export type OutboxStatus = 'queued' | 'sending' | 'failed';

interface OutboxState {
  /** Unacknowledged messages, in sending order. */
  messages: OutboxMessage[];
  /** Not persisted, so that an interrupted message is queued again after a restart. */
  sendingId: string | null;
  /** The uploaded fraction of the photo of `sendingId`. */
  uploadProgress: number;
}

const EMPTY_STATE: OutboxState = { messages: [], sendingId: null, uploadProgress: 0 };

export const useOutboxStore = create<OutboxState>()(
  persist(() => EMPTY_STATE, {
    name: 'outbox',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ messages }) => ({ messages }),
  }),
);

export function getOutboxStatus(state: OutboxState, message: OutboxMessage): OutboxStatus {
  if (message.errorCode) return 'failed';
  return message.id === state.sendingId ? 'sending' : 'queued';
}

export function enqueueMessage(message: Omit<OutboxMessage, 'id' | 'failureCount'>): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: [...messages, { ...message, id: createId(), failureCount: 0 }],
  }));
}

export function removeMessage(messageId: string): void {
  useOutboxStore.setState(({ messages, sendingId }) => ({
    messages: messages.filter((message) => message.id !== messageId),
    sendingId: sendingId === messageId ? null : sendingId,
  }));
}

/** Moves a failed message to the end of the queue. It keeps its id, so it is stored at most once. */
export function retryMessage({ errorCode, ...message }: OutboxMessage): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: [...messages.filter(({ id }) => id !== message.id), { ...message, failureCount: 0 }],
  }));
}

/** Fails the message at once, or after `MAX_ATTEMPT_COUNT` failures when `errorCode` is transient. */
export function recordSendFailure(messageId: string, errorCode: ApiErrorCode): void {
  const { messages, sendingId } = useOutboxStore.getState();
  const message = messages.find(({ id }) => id === messageId);
  if (!message) return;

  const failureCount = message.failureCount + 1;
  const hasFailed = failureCount >= MAX_ATTEMPT_COUNT || !TRANSIENT_ERROR_CODES.includes(errorCode);
  const updatedMessage = { ...message, failureCount, errorCode: hasFailed ? errorCode : undefined };
  useOutboxStore.setState({
    messages: messages.map((other) => (other === message ? updatedMessage : other)),
    sendingId: hasFailed && sendingId === messageId ? null : sendingId,
  });
}

onSessionEnd(() => useOutboxStore.setState(EMPTY_STATE));
