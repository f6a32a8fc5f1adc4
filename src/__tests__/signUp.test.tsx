import { screen, waitFor } from '@testing-library/react-native';

import { callApi, createPerformer, setServerTime } from '@test/fixtures';
import { pressButton, renderApp, toggleCheckbox } from '@test/jest';
import { getNativePicker } from '@test/jest/device';
import { completeSignUp, fillCredentials, fillIdentity } from '@test/jest/signUp';

test('creates an account from the four steps', async () => {
  const { device } = await renderApp({ path: '/sign-up' });
  await fillIdentity(new Date(1962, 5, 9, 0, 30));
  await fillCredentials(' Sam.Reed@Example.com');

  await completeSignUp();

  await waitFor(() => expect(device.token).not.toBeNull());
  expect(await callApi({ token: device.token! }, 'GET', '/me')).toMatchObject({
    displayName: 'Sam Reed',
    email: 'sam.reed@example.com',
    dob: '1962-06-09',
    roles: ['performer'],
    actKinds: ['musician'],
    homeTown: 'Plymouth',
    radiusKm: 25,
  });
});

test('refuses someone who turns 18 tomorrow, just after midnight in summer time', async () => {
  await setServerTime('2027-06-11T23:30:00Z');
  await renderApp({ path: '/sign-up' });
  await fillIdentity(new Date(2009, 5, 13, 0, 30));

  await pressButton('Continue');

  expect(await screen.findByText('You must be 18 or over to use Understudy.')).toBeOnTheScreen();
  expect(screen.getByText('13 June 2009')).toBeOnTheScreen();
});

test('the birth date picker reaches back before 1970', async () => {
  await renderApp({ path: '/sign-up' });

  await pressButton(/^Date of birth/);

  expect(getNativePicker().props.minimumDate.getFullYear()).toBeLessThan(1962);
});

test('a performer must pick an act', async () => {
  await renderApp({ path: '/sign-up' });
  await fillIdentity();
  await fillCredentials('new@example.com');
  await pressButton('Continue');

  await toggleCheckbox('I perform');
  await pressButton('Continue');

  expect(await screen.findByText('Pick at least one act.')).toBeOnTheScreen();
});

test('a taken email returns to the first step with the input kept', async () => {
  const { email } = await createPerformer();
  await renderApp({ path: '/sign-up' });
  await fillIdentity();
  await fillCredentials(email.toUpperCase());

  await completeSignUp();

  expect(await screen.findByText("There's already an account with that email.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Reed');
});
