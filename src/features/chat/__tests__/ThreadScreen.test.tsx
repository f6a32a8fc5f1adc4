import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import type { Thread } from '@/types/api';
import { callApi } from '@test/fixtures';
import { createThread, listStoredTexts, sendMessages } from '@test/fixtures/chat';
import { pressButton, renderApp, setNetworkCondition } from '@test/jest';
import { renderThread, sendText, typeMessage } from '@test/jest/chat';

async function getUnreadCount(account: { token: string }, path: string) {
  return (await callApi<Thread>(account, 'GET', path)).unreadCount;
}

test('sends the typed text and clears the composer', async () => {
  const { booker, threadId } = await renderThread();

  sendText(' Is there a riser? ');

  await screen.findByLabelText(/^You, \d\d:\d\d$/);
  expect(await listStoredTexts(booker, threadId)).toEqual(['Is there a riser?']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('explains why a text over 4,000 characters cannot be sent', async () => {
  await renderThread();

  typeMessage('a'.repeat(4001));

  expect(screen.getByText(/characters or fewer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('does not render the list while the user types', async () => {
  await renderThread();
  const listProps = screen.getByTestId('message-list').props;

  typeMessage('Hello');

  expect(screen.getByTestId('message-list').props).toBe(listProps);
});

test('loads older messages at the end of the list', async () => {
  const { booker, performer, threadId, path } = await createThread();
  await sendMessages(
    booker,
    threadId,
    ...Array.from({ length: 45 }, (_, index) => `Text ${index}`),
  );
  await renderApp({ account: performer, path });
  const list = await screen.findByTestId('message-list');
  expect(list.props.data).toHaveLength(40);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(46));
});

test('marks a message read only once the app is in the foreground', async () => {
  const { booker, performer, threadId, path } = await renderThread();
  act(() => focusManager.setFocused(false));
  await act(() => sendMessages(booker, threadId, 'Bring a rug'));
  await screen.findByText('Bring a rug');
  expect(await getUnreadCount(performer, path)).toBe(1);

  act(() => focusManager.setFocused(true));

  await waitFor(async () => expect(await getUnreadCount(performer, path)).toBe(0));
});

test('replaces the composer with a notice after blocking the peer', async () => {
  await renderThread();

  fireEvent.press(screen.getByRole('button', { name: 'More options' }));
  await pressButton('Block Ben');
  await pressButton('Block');

  expect(await screen.findByText(/send messages in this conversation/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('says that the peer’s account was deleted', async () => {
  const { booker, performer, path } = await createThread();
  await callApi(booker, 'DELETE', '/me');

  await renderApp({ account: performer, path });

  expect(await screen.findByText(/account has been deleted/)).toBeOnTheScreen();
});

test('keeps a draft and shows it in the Messages tab', async () => {
  const { restartApp } = await renderThread();
  typeMessage('Half typed');

  await restartApp('/messages');

  expect(await screen.findByText('Draft: Half typed')).toBeOnTheScreen();
});

test('opens a thread offline whose messages arrived while the app was closed', async () => {
  const { booker, performer, threadId } = await createThread();
  await sendMessages(booker, threadId, 'Use the side gate', 'See you there');
  await renderApp({ account: performer, path: '/messages' });
  await waitFor(() =>
    expect(queryClient.getQueryData(queryKeys.messages.list(threadId))).toBeDefined(),
  );
  setNetworkCondition('offline');

  await pressButton(/See you there/);

  expect(await screen.findByText('Use the side gate')).toBeOnTheScreen();
});
