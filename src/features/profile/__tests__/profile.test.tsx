import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { callApi, createBooker, createBooking, createPerformer } from '@test/fixtures';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
  toggleCheckbox,
} from '@test/jest';

describe('the Profile tab', () => {
  test('switching to booker adds the role and shows the booker tabs', async () => {
    const account = await createPerformer();
    await renderApp({ account, path: '/profile' });

    await selectTab('Booker');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Home' })).toBeOnTheScreen();
    expect(await callApi(account, 'GET', '/me')).toMatchObject({
      roles: expect.arrayContaining(['performer', 'booker']),
    });
  });

  test('a booker chooses their acts to become a performer', async () => {
    const account = await createBooker();
    await renderApp({ account, path: '/profile' });

    await selectTab('Performer');
    await toggleCheckbox('DJ');
    await pressButton('Add performer role');

    await screen.findByRole(TAB_ROLE, { name: 'Find work' });
    expect(await callApi(account, 'GET', '/me')).toMatchObject({ actKinds: ['dj'] });
  });

  test('the Payments row shows the fees that are held', async () => {
    const { performer } = await createBooking();

    await renderApp({ account: performer, path: '/profile' });

    expect(await screen.findByText('£220 held')).toBeOnTheScreen();
  });

  test('signing out removes the session from the device', async () => {
    const { device } = await renderApp({ account: await createPerformer(), path: '/profile' });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Create account' });
    expect(device.token).toBeNull();
  });
});

describe('a public profile', () => {
  async function openProfile({ user }: { user: { id: string } }) {
    return renderApp({ account: await createBooker(), path: `/users/${user.id}` });
  }

  test("shows a performer's bio, skills and recordings", async () => {
    const performer = await createPerformer({ skills: ['musician_drums', 'musician_keys'] });
    await callApi(performer, 'PATCH', '/me', {
      bio: 'I read charts.',
      recordingUrls: ['https://www.youtube.com/watch?v=abc'],
    });

    await openProfile(performer);

    expect(await screen.findByText('I read charts.')).toBeOnTheScreen();
    expect(screen.getByText('Drums, Keys')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^youtube\.com/ })).toBeOnTheScreen();
  });

  test('adds a performer to the favorites', async () => {
    await openProfile(await createPerformer());

    await pressButton('Add to trusted list');

    expect(
      await screen.findByRole('button', { name: 'Remove from trusted list' }),
    ).toBeOnTheScreen();
  });

  test('a booker cannot be added to the favorites', async () => {
    await openProfile(await createBooker({ displayName: 'Rosa Hale' }));

    await screen.findByText('Rosa Hale');

    expect(screen.queryByRole('button', { name: 'Add to trusted list' })).toBeNull();
  });

  test("shares the profile's link", async () => {
    const performer = await createPerformer();
    const { device } = await openProfile(performer);

    await pressButton('Share profile');

    expect(device.adapters.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`/share/users/${performer.user.id}`),
    );
  });

  test('a deleted account is shown as unavailable', async () => {
    const performer = await createPerformer();
    await callApi(performer, 'DELETE', '/me');

    await openProfile(performer);

    expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  async function openModerationMenu() {
    const [booker, performer] = await Promise.all([createBooker(), createPerformer()]);
    await renderApp({ account: booker, path: `/users/${performer.user.id}` });
    await pressButton('More options');
    return { booker, performer };
  }

  test('blocks a user after a confirmation', async () => {
    const { booker, performer } = await openModerationMenu();

    await pressButton('Block Priya');
    await pressButton('Block');

    await screen.findByText('Priya Nair is blocked.');
    expect(await callApi(booker, 'GET', '/blocks')).toMatchObject({
      items: [{ id: performer.user.id }],
    });
  });

  test('unblocking removes the user from the blocked list', async () => {
    const [booker, performer] = await Promise.all([createBooker(), createPerformer()]);
    await callApi(booker, 'POST', '/blocks', { userId: performer.user.id });
    await renderApp({ account: booker, path: '/settings/blocks' });

    await pressButton('Unblock Priya Nair');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });

  test('a report needs a reason', async () => {
    await openModerationMenu();

    await pressButton('Report Priya');
    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('confirms a sent report', async () => {
    await openModerationMenu();
    await pressButton('Report Priya');

    await selectOption('Scam or fraud');
    await fillField('Details (optional)', 'Asked me to pay outside the app.');
    await pressButton('Send report');

    expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
  });
});
