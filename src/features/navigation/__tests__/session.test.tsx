import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { signOut } from '@/lib/signOut';
import { startSession } from '@/stores/sessionStore';
import { callApi, createBooker, createBooking, createPerformer } from '@test/fixtures';
import { pressButton, renderApp, setNetworkCondition } from '@test/jest';

function findWelcomeScreen() {
  return screen.findByRole('button', { name: /sign in/i });
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('a session that the server refuses is signed out', async () => {
  const performer = await createPerformer();
  await callApi(performer, 'POST', '/auth/logout');

  const { device } = await renderApp({ account: performer });

  expect(await findWelcomeScreen()).toBeOnTheScreen();
  expect(device.token).toBeNull();
});

test('signing out ends the session on the server', async () => {
  const performer = await createPerformer();
  await renderApp({ account: performer });

  act(signOut);

  await waitFor(() => expect(callApi(performer, 'GET', '/me')).rejects.toThrow('401'));
});

test('a link opened while signed out resumes after sign-in, above Home', async () => {
  const performer = await createPerformer();
  await renderApp({ path: '/payments' });
  await findWelcomeScreen();

  act(() => startSession(performer));

  expect(await screen.findByText('No earnings yet')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole(TAB_ROLE, { name: 'Find work' })).toBeSelected();
});

test('an unknown link offers the way Home', async () => {
  await renderApp({ account: await createBooker(), path: '/no/such/screen' });

  await pressButton('Go home');

  expect(await screen.findByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
});

describe('on a shared phone', () => {
  test('signing out offline leaves no cached data, session token or push token', async () => {
    const { performer } = await createBooking();
    const { device } = await renderApp({ account: performer, path: '/payments' });
    await waitFor(async () => expect(await readStoredText()).toContain('Harbour Hall'));
    await waitFor(() => expect(device.pushToken).not.toBeNull());
    setNetworkCondition('offline');

    act(signOut);

    await findWelcomeScreen();
    expect(await readStoredText()).not.toMatch(/Harbour Hall|Priya/);
    expect(device).toMatchObject({ token: null, pushToken: null });
  });

  test("the next user starts at Home, not on the previous user's screen", async () => {
    const booker = await createBooker();
    await renderApp({ account: await createPerformer(), path: '/payments' });
    act(signOut);
    await findWelcomeScreen();

    act(() => startSession(booker));

    expect(await screen.findByRole(TAB_ROLE, { name: 'Home' })).toBeSelected();
    expect(screen.queryByRole(TAB_ROLE, { name: 'Earned' })).not.toBeOnTheScreen();
  });
});

test('a double tap opens a screen once', async () => {
  await renderApp({ account: await createPerformer(), path: '/profile' });
  const row = await screen.findByRole('button', { name: 'About' });
  fireEvent.press(row);
  fireEvent.press(row);

  await pressButton('Back');

  expect(await screen.findByRole(TAB_ROLE, { name: 'Profile' })).toBeSelected();
});
