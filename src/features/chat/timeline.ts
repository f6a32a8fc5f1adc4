import type { OutboxMessage } from '@/stores/outboxStore';
import type { Message } from '@/types/api';
import { toLocalDate } from '@/utils/dates';

export interface TimelineItem {
  message: Message | OutboxMessage;
  /** The device-local date of the first message of each day. */
  separatorDate?: string;
}

/** Merges stored messages, given newest first, with the outbox. The result is newest first. */
export function buildTimeline(
  messages: readonly Message[],
  outboxMessages: readonly OutboxMessage[],
  today: string,
): TimelineItem[] {
  // After a lost acknowledgement a message is both stored and in the outbox.
  const storedIds = new Set(messages.map((message) => message.id));
  const unsentMessages = outboxMessages.filter((message) => !storedIds.has(message.id)).reverse();
  const datedMessages = [
    ...unsentMessages.map((message) => ({ message, date: today })),
    ...messages.map((message) => ({ message, date: toLocalDate(message.sentAt) })),
  ];
  return datedMessages.map(({ message, date }, index) => ({
    message,
    separatorDate: date === datedMessages[index + 1]?.date ? undefined : date,
  }));
}
