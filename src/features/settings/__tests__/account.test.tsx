import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  callApi,
  completeBooking,
  createBooking,
  createPerformer,
  getSentCode,
} from '@test/fixtures';
import { fillField, pressButton, renderApp, setNetworkCondition } from '@test/jest';

describe('account settings', () => {
  async function openSettings(name: string) {
    const account = await createPerformer();
    return { account, ...(await renderApp({ account, path: `/settings/${name}` })) };
  }

  async function submitPasswordChange(currentPassword: string, newPassword: string) {
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressButton('Save');
  }

  test('turning off a notification category saves it', async () => {
    const { account } = await openSettings('notifications');

    fireEvent.press(await screen.findByRole('switch', { name: 'Messages', checked: true }));

    await waitFor(async () =>
      expect(await callApi(account, 'GET', '/me')).toMatchObject({
        disabledPushCategories: ['messages'],
      }),
    );
  });

  test('a notification toggle reverts when it cannot be saved', async () => {
    await openSettings('notifications');
    const toggle = await screen.findByRole('switch', { name: 'Messages' });
    setNetworkCondition('server_unreachable');

    fireEvent.press(toggle);

    await screen.findByText("You're offline. Try again when you have signal.");
    await waitFor(() => expect(toggle).toBeChecked());
  });

  test('changes the password', async () => {
    const { account } = await openSettings('password');
    const password = 'a brand new password';

    await submitPasswordChange(account.password, password);

    await screen.findByText('Password changed.');
    expect(
      await callApi(null, 'POST', '/auth/login', { email: account.email, password }),
    ).toHaveProperty('token');
  });

  test('a wrong current password is reported under its field', async () => {
    await openSettings('password');

    await submitPasswordChange('not the password', 'a brand new password');

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });

  test('a newly added phone number is not shared', async () => {
    await openSettings('phone');
    await pressButton('Add a number');
    await fillField('Mobile number', '07400 123456');
    await pressButton('Send code');
    await screen.findByText('Enter the code');

    await fillField('Six-digit code', await getSentCode('+447400123456'));

    expect(
      await screen.findByRole('switch', { name: 'Share with confirmed bookings' }),
    ).not.toBeChecked();
  });

  test('Download my data shares a JSON file of the account', async () => {
    const { account, device } = await openSettings('account');

    await pressButton(/^Download my data/);

    await waitFor(() =>
      expect(device.adapters.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
          mimeType: 'application/json',
          contents: expect.stringContaining(account.email),
        }),
      ),
    );
  });
});

describe('the deletion preview', () => {
  const path = '/settings/delete-account';

  test.each([
    ['booker', 72, 'Cancelled. £220 is refunded to you.'],
    ['booker', 24, 'Cancelled within 48 hours of the start, so £220 is paid to the performer.'],
    ['performer', 24, 'Cancelled. £220 goes back to the booker.'],
  ] as const)(
    'tells the %s what happens to the fee %d hours before the start',
    async (role, startOffsetHours, expected) => {
      const parties = await createBooking({ startOffsetHours });

      await renderApp({ account: parties[role], path });

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  test('a performer who is owed money is asked for payout details', async () => {
    const { performer, booking } = await createBooking();
    await completeBooking(booking);

    await renderApp({ account: performer, path });

    expect(await screen.findByText(/^You're owed £220/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add payout details' })).toBeOnTheScreen();
  });
});
