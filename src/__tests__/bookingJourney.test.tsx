import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { setServerTime } from '@test/fixtures';
import {
  fillField,
  pickDateTime,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
  toggleCheckbox,
} from '@test/jest';

const JOURNEY_TIMEOUT_MS = 360_000;
const PASSWORD = 'correct horse battery';
const booker = { name: 'Ben Carter', email: 'ben.carter@example.com', choices: [/^I book/] };
const performer = {
  name: 'Priya Nair',
  email: 'priya.nair@example.com',
  choices: [/^I perform/, /^Musician/],
};

async function chooseTown() {
  await fillField('Town', 'plymouth');
  const [firstMatch] = await screen.findAllByRole('button', { name: /^Plymouth, / });
  fireEvent.press(firstMatch);
}

async function signUp({ name, email, choices }) {
  await pressButton('Create account');
  await fillField('Name', name);
  await pickDateTime('Date of birth', new Date(1962, 3, 9));
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await pressButton('Continue');
  for (const choice of choices) await toggleCheckbox(choice);
  await pressButton('Continue');
  await chooseTown();
  await pressButton('Continue');
  await pressButton('Create account');
}

async function signIn({ email }) {
  await pressButton(/sign in/i);
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

async function leaveScreenAndSignOut() {
  while (!screen.queryByRole(TAB_ROLE, { name: 'Profile' })) await pressButton(/^(Back|Close)$/);
  await selectTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

async function postJob() {
  const [postButton] = await screen.findAllByRole('button', { name: 'Post a job' });
  fireEvent.press(postButton);
  await fillField('Venue name', 'Harbour Hall');
  await fillField('Street address', '12 Quay Road');
  await chooseTown();
  await pickDateTime('Date', new Date(2037, 5, 13));
  await pickDateTime('Starts', new Date(2037, 5, 13, 20, 0));
  await pickDateTime('Ends', new Date(2037, 5, 13, 23, 0));
  await selectOption('Musician');
  await fillField('Total fee', '220');
  await pressButton('Publish');
  await screen.findByText('Job published');
}

async function applyForJob() {
  await pressButton(/Harbour Hall/);
  await pressButton('Apply');
  await pressButton('Send application');
  await screen.findByText('Application sent');
}

async function sendPaidOffer() {
  await pressButton('Notifications, 1 unread');
  await pressButton(/^Unread · Priya Nair/);
  await pressButton('Make offer to Priya Nair');
  await pressButton('Pay £220 and send offer');
  await screen.findByRole('button', { name: /^Cancel offer/ });
}

async function acceptOffer() {
  await pressButton('Notifications, 1 unread');
  await pressButton(/^Unread · Ben Carter offered/);
  await pressButton('Accept offer');
}

test(
  'two new accounts get from sign-up to a confirmed booking',
  async () => {
    await setServerTime('2037-06-11T12:00:00Z');
    await renderApp();

    await signUp(booker);
    await postJob();
    await leaveScreenAndSignOut();
    await signUp(performer);
    await applyForJob();
    await leaveScreenAndSignOut();
    await signIn(booker);
    await sendPaidOffer();
    await leaveScreenAndSignOut();
    await signIn(performer);
    await acceptOffer();

    expect(await screen.findByText("You're booked")).toBeOnTheScreen();
    await pressButton('View booking');
    expect(await screen.findByText(/12 Quay Road/)).toBeOnTheScreen();
  },
  JOURNEY_TIMEOUT_MS,
);
