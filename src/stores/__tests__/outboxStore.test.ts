import {
  enqueueMessage,
  getOutboxStatus,
  recordSendFailure,
  retryMessage,
  useOutboxStore,
} from '@/stores/outboxStore';

function getMessage(text: string) {
  return useOutboxStore.getState().messages.find((message) => message.text === text)!;
}

function getStatus(text: string) {
  return getOutboxStatus(useOutboxStore.getState(), getMessage(text));
}

beforeEach(() => {
  useOutboxStore.setState({ messages: [] });
  enqueueMessage({ threadId: 'thread', senderId: 'sender', text: 'A' });
  enqueueMessage({ threadId: 'thread', senderId: 'sender', text: 'B' });
  useOutboxStore.setState({ sendingId: getMessage('A').id });
});

test('fails a message on its third transient error', () => {
  recordSendFailure(getMessage('A').id, 'rate_limited');
  recordSendFailure(getMessage('A').id, 'timeout');
  expect(getStatus('A')).toBe('sending');

  recordSendFailure(getMessage('A').id, 'internal_error');

  expect(getStatus('A')).toBe('failed');
});

test('moves a retried message to the end of the queue with the same id', () => {
  const expectedIds = [getMessage('B').id, getMessage('A').id];
  recordSendFailure(getMessage('A').id, 'thread_read_only');

  retryMessage(getMessage('A'));

  expect(useOutboxStore.getState().messages.map((message) => message.id)).toEqual(expectedIds);
});
