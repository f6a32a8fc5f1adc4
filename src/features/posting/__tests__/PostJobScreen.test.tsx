import { screen } from '@testing-library/react-native';

import type { Dashboard } from '@/types/api';
import {
  callApi,
  createBooker,
  createVenue,
  setServerTime,
  type TestAccount,
} from '@test/fixtures';
import {
  fillField,
  pickDateTime,
  pressButton,
  reconnect,
  renderApp,
  selectOption,
  setNetworkCondition,
} from '@test/jest';

let booker: TestAccount;

async function fillRequiredFields() {
  await selectOption('Harbour Hall');
  await selectOption('Today');
  await pickDateTime('Starts', new Date('2027-06-11T20:00'));
  await pickDateTime('Ends', new Date('2027-06-11T23:00'));
  await selectOption('Musician');
  await fillField('Total fee', '220');
}

beforeEach(async () => {
  await setServerTime('2027-06-11T14:00:00+01:00');
  booker = await createBooker();
  await createVenue(booker, { accessNotes: 'Side gate', defaultBring: 'Own kit' });
  await renderApp({ account: booker });
  await pressButton('Post a job');
});

test('a saved venue fills in its access notes', async () => {
  await selectOption('Harbour Hall');

  expect(screen.getByLabelText('Access notes')).toHaveDisplayValue('Side gate');
});

test('choosing a venue keeps a typed kit list', async () => {
  await fillField('What to bring', 'Brushes');

  await selectOption('Harbour Hall');

  expect(screen.getByLabelText('What to bring')).toHaveDisplayValue('Brushes');
});

test('choosing the first venue keeps typed access notes', async () => {
  await fillField('Access notes', 'Ask for Sam');

  await selectOption('Harbour Hall');

  expect(screen.getByLabelText('Access notes')).toHaveDisplayValue('Ask for Sam');
});

test('Save venue is off at the limit of the free plan', async () => {
  await selectOption('New venue');

  await screen.findByText('Saving another venue needs Pro');
  expect(screen.getByRole('switch', { name: 'Save venue' })).not.toBeChecked();
});

test("the server's refusal of a past start is shown until the date changes", async () => {
  await fillRequiredFields();
  await pickDateTime('Starts', new Date('2027-06-11T12:00'));
  await pressButton('Publish');
  await screen.findByText(/That start time has already passed/);

  await selectOption('Tomorrow');

  await screen.findByRole('button', { name: 'Publish', disabled: false });
  expect(screen.queryByText(/That start time has already passed/)).toBeNull();
});

test('publishing again after a lost response creates one job', async () => {
  await fillRequiredFields();
  setNetworkCondition('responses_lost');
  await pressButton('Publish');
  await screen.findByText(/That took too long/);
  await reconnect();

  await pressButton('Publish');
  await screen.findByText('Job published');

  const { activeJobs } = await callApi<Dashboard>(booker, 'GET', '/dashboard');
  expect(activeJobs).toHaveLength(1);
});

test('an edit made after a lost response reaches the published job', async () => {
  await fillRequiredFields();
  setNetworkCondition('responses_lost');
  await pressButton('Publish');
  await screen.findByText(/That took too long/);
  await reconnect();

  await fillField('Total fee', '250');
  await pressButton('Publish');
  await screen.findByText('Job published');

  const { activeJobs } = await callApi<Dashboard>(booker, 'GET', '/dashboard');
  expect(activeJobs).toMatchObject([{ feeMinor: 25000 }]);
});

test('closing an edited form asks first', async () => {
  await fillField('Total fee', '220');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
