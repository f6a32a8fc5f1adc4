import { screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { advanceClock, callApi, createPerformer, getSentCode, waitUntil } from '@test/fixtures';
import { fillField, pressButton, renderApp } from '@test/jest';
import { completeSignUp, fillCredentials, fillIdentity } from '@test/jest/signUp';

describe('by email', () => {
  test('signs in whatever the case and spacing of the email', async () => {
    await createPerformer({ email: 'Sam.Reed@Example.com' });
    await renderApp({ path: '/sign-in' });

    await fillCredentials('sam.reed@example.com ');
    await pressButton('Sign in');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Profile' })).toBeOnTheScreen();
  });

  test('a wrong password is reported in the form', async () => {
    const { email } = await createPerformer();
    await renderApp({ path: '/sign-in' });

    await fillCredentials(email, 'not the password');
    await pressButton('Sign in');

    expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  });

  test('a mailed code sets a new password', async () => {
    const { email } = await createPerformer();
    const password = 'a brand new password';
    await renderApp({ path: '/sign-in' });
    await fillField('Email', email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await waitUntil(() => getSentCode(email).catch(() => null));

    await fillField('Six-digit code', await getSentCode(email));
    await fillField('New password', password);
    await pressButton('Set password and sign in');

    await screen.findByRole(TAB_ROLE, { name: 'Profile' });
    expect(await callApi(null, 'POST', '/auth/login', { email, password })).toHaveProperty('token');
  });
});

describe('by phone', () => {
  async function requestCode(typedNumber: string) {
    const app = await renderApp({ path: '/phone' });
    await fillField('Mobile number', typedNumber);
    await pressButton('Send code');
    await screen.findByText('Enter the code');
    return app;
  }

  async function getWrongCode(phone: string) {
    return (await getSentCode(phone)) === '000000' ? '111111' : '000000';
  }

  test('an unknown number continues to a sign-up without email or password', async () => {
    const phone = '+447400123401';
    const { device } = await requestCode(phone);

    await fillField('Six-digit code', await getSentCode(phone));
    await fillIdentity();
    await completeSignUp();

    await waitFor(() => expect(device.token).not.toBeNull());
    expect(await callApi({ token: device.token! }, 'GET', '/me')).toMatchObject({
      phone,
      hasPassword: false,
    });
  });

  describe('a registered number', () => {
    const phone = '+447400123456';

    beforeAll(async () => {
      await callApi(null, 'POST', '/auth/code/request', { phone });
      await callApi(await createPerformer(), 'PUT', '/me/phone', {
        phone,
        code: await getSentCode(phone),
      });
    });

    test.each(['07400 123456', '+44 (0)7400 123456', '0044 7400 123456'])(
      'signs in when typed as %s',
      async (typedNumber) => {
        await advanceClock({ minutes: 2 });
        await requestCode(typedNumber);

        await fillField('Six-digit code', await getSentCode(phone));

        expect(await screen.findByRole(TAB_ROLE, { name: 'Profile' })).toBeOnTheScreen();
      },
    );
  });

  test('a national number is read in the chosen country', async () => {
    await renderApp({ path: '/phone' });
    await pressButton(/^United Kingdom/);
    await pressButton(/^Ireland/);

    await fillField('Mobile number', '085 012 3456');
    await pressButton('Send code');

    expect(await screen.findByText('We sent it to +353 85 012 3456.')).toBeOnTheScreen();
  });

  test('an impossible number is reported under its field', async () => {
    await renderApp({ path: '/phone' });

    await fillField('Mobile number', '0740012');
    await pressButton('Send code');

    expect(await screen.findByText(/^That number doesn't look right/)).toBeOnTheScreen();
  });

  test('resending is disabled during the countdown', async () => {
    await requestCode('+447400123402');

    expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
  });

  test('a wrong code is reported under its field', async () => {
    const phone = '+447400123403';
    await requestCode(phone);

    await fillField('Six-digit code', await getWrongCode(phone));

    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
  });

  test('a code pasted after a wrong one replaces it', async () => {
    const phone = '+447400123406';
    await requestCode(phone);
    const wrongCode = await getWrongCode(phone);
    await fillField('Six-digit code', wrongCode);
    await screen.findByText(/^That code isn't right/);

    await fillField('Six-digit code', wrongCode + (await getSentCode(phone)));

    expect(await screen.findByText('+44 7400 123406 is verified.')).toBeOnTheScreen();
  });

  test('a code is refused after 10 minutes', async () => {
    const phone = '+447400123404';
    await requestCode(phone);
    await advanceClock({ minutes: 10 });

    await fillField('Six-digit code', await getSentCode(phone));

    expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
  });

  test('the right code is refused after five wrong attempts', async () => {
    const phone = '+447400123405';
    await requestCode(phone);
    const code = await getWrongCode(phone);
    await Promise.allSettled(
      Array.from({ length: 5 }, () => callApi(null, 'POST', '/auth/code/verify', { phone, code })),
    );

    await fillField('Six-digit code', await getSentCode(phone));

    expect(await screen.findByText(/^Too many wrong tries/)).toBeOnTheScreen();
  });
});
