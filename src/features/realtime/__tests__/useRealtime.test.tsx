import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/lib/signOut';
import { useOutboxStore } from '@/stores/outboxStore';
import { callApi } from '@test/fixtures';
import { listStoredTexts } from '@test/fixtures/chat';
import { setNetworkCondition } from '@test/jest';
import { listRenderedTexts, renderThread, sendText, typeMessage } from '@test/jest/chat';

function waitForEmptyOutbox() {
  return waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
}

/** Queues `texts` offline and reconnects after the peer has blocked the sender. */
async function renderRejectedMessages(...texts: string[]) {
  const thread = await renderThread();
  setNetworkCondition('offline');
  texts.forEach(sendText);
  await callApi(thread.booker, 'POST', '/blocks', { userId: thread.performer.user.id });
  setNetworkCondition('online');
  await screen.findAllByText('Not sent');
  return thread;
}

test('stores a message once when the connection drops before its acknowledgement', async () => {
  const { booker, threadId } = await renderThread();
  sendText('A');
  await waitForEmptyOutbox();
  setNetworkCondition('responses_lost');
  sendText('B');
  await waitFor(async () => expect(await listStoredTexts(booker, threadId)).toContain('B'));
  expect(screen.getByText('Sending')).toBeOnTheScreen();

  setNetworkCondition('online');

  await waitForEmptyOutbox();
  expect(await listStoredTexts(booker, threadId)).toEqual(['A', 'B']);
});

test('continues with the queue after a rejection', async () => {
  await renderRejectedMessages('A', 'B');

  await waitFor(() => expect(screen.getAllByText('Not sent')).toHaveLength(2));
});

test('sends a failed message again on Retry', async () => {
  const { booker, performer, threadId } = await renderRejectedMessages('A');
  await callApi(booker, 'DELETE', `/blocks/${performer.user.id}`);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitForEmptyOutbox();
  expect(await listStoredTexts(booker, threadId)).toEqual(['A']);
});

test('removes a failed message on Discard', async () => {
  await renderRejectedMessages('A');

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(listRenderedTexts()).toEqual([]);
});

test('erases the stored outbox and drafts on sign-out', async () => {
  const readStorage = async () => String(await AsyncStorage.multiGet(['outbox', 'drafts']));
  await renderThread();
  setNetworkCondition('offline');
  sendText('Private message');
  typeMessage('Private draft');
  expect(await readStorage()).toMatch(/Private message.*Private draft/);

  act(signOut);

  expect(await readStorage()).not.toContain('Private');
});

test('signs out when the session is ended elsewhere', async () => {
  const { performer, device } = await renderThread();

  await callApi(performer, 'POST', '/auth/logout');

  await waitFor(() => expect(device.token).toBeNull());
});

test('treats an unreachable server as offline and keeps the session', async () => {
  const { performer, device } = await renderThread();

  setNetworkCondition('server_unreachable');

  expect(await screen.findByText(/Messages will send later/)).toBeOnTheScreen();
  expect(device.token).toBe(performer.token);
});
