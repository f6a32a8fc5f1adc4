import { buildTimeline } from '../timeline';

const TODAY = '2027-06-13';

function createOutboxMessage(id: string) {
  return { id, threadId: 'thread', senderId: 'sender', text: id, failureCount: 0 };
}

function createMessage(id: string, sentAt = '2027-06-13T10:00:00Z') {
  return { id, threadId: 'thread', senderId: 'sender', text: id, sequence: 1, sentAt };
}

test('lists outbox messages as the newest, in sending order', () => {
  const items = buildTimeline([createMessage('C')], ['A', 'B'].map(createOutboxMessage), TODAY);

  expect(items.map((item) => item.message.id)).toEqual(['B', 'A', 'C']);
});

test('shows only the stored copy of a message that is still in the outbox', () => {
  const items = buildTimeline([createMessage('A')], [createOutboxMessage('A')], TODAY);

  expect(items.map((item) => item.message)).toEqual([createMessage('A')]);
});

test('starts a day at midnight in the device’s zone', () => {
  const messages = [
    createMessage('C', '2027-06-13T08:00:00Z'),
    createMessage('B', '2027-06-12T23:30:00Z'),
    createMessage('A', '2027-06-12T22:30:00Z'),
  ];

  const separatorDates = buildTimeline(messages, [], TODAY).map((item) => item.separatorDate);

  expect(separatorDates).toEqual([undefined, '2027-06-13', '2027-06-12']);
});
