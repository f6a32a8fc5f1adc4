import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import type { Job, Offer } from '@/types/api';
import {
  callApi,
  createFavorite,
  createJobWithApplicant,
  listHeldAmounts,
  setNextPaymentOutcome,
  waitUntil,
  type TestAccount,
} from '@test/fixtures';
import { fillField, pressButton, reconnect, renderApp, setNetworkCondition } from '@test/jest';

async function openOfferSheet(booker: TestAccount, job: Job) {
  await renderApp({ account: booker, path: `/jobs/${job.id}/applicants` });
  await pressButton('Make offer to Priya Nair');
  await screen.findByText('Offer to Priya');
}

function submitOffer() {
  fireEvent.press(screen.getByRole('button', { name: /^Pay .*send offer$/ }));
}

async function getPendingOfferId(booker: TestAccount, job: Job) {
  return (await callApi<Job>(booker, 'GET', `/jobs/${job.id}`)).offerId;
}

async function submitOfferAndLoseResponse(booker: TestAccount, job: Job) {
  setNetworkCondition('responses_lost');
  submitOffer();
  await act(() => waitUntil(() => getPendingOfferId(booker, job)));
  setNetworkCondition('offline');
  await screen.findByText(/Try again when you have signal/);
  await reconnect();
}

async function getSentOffer(booker: TestAccount, job: Job) {
  await screen.findByText('Your offer to Priya Nair');
  return callApi<Offer>(booker, 'GET', `/offers/${await getPendingOfferId(booker, job)}`);
}

test('holds an adjusted fee typed with a decimal comma', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);

  await fillField('Fee', '240,50');
  submitOffer();

  expect(await screen.findByText('Fee held')).toBeOnTheScreen();
  expect(await listHeldAmounts(booker)).toEqual([24050]);
});

test('refuses a fee of zero without creating an offer', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);

  await fillField('Fee', '0');
  submitOffer();

  expect(await screen.findByText(/more than zero/)).toBeOnTheScreen();
  expect(await getPendingOfferId(booker, job)).toBeUndefined();
});

test('sends the selected expiry', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);

  fireEvent.press(screen.getByRole('radio', { name: '30 min' }));
  submitOffer();

  const { createdAt, expiresAt } = await getSentOffer(booker, job);
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(30 * 60_000);
});

test('queues the first five selected performers in the order of selection', async () => {
  const { booker, job } = await createJobWithApplicant();
  for (const name of ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo']) await createFavorite(booker, name);
  await openOfferSheet(booker, job);

  for (const name of ['Di', 'Ana', 'Flo', 'Bo', 'Ed', 'Cy']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  submitOffer();

  const { queue } = await getSentOffer(booker, job);
  expect(queue?.map((entry) => entry.performer.displayName)).toEqual([
    'Priya Nair',
    'Di',
    'Ana',
    'Flo',
    'Bo',
    'Ed',
  ]);
});

test.each([
  { startOffsetHours: 47, expectedCount: 1 },
  { startOffsetHours: 49, expectedCount: 0 },
])(
  'shows $expectedCount late cancellation warnings $startOffsetHours hours before the start',
  async ({ startOffsetHours, expectedCount }) => {
    const { booker, job } = await createJobWithApplicant({ startOffsetHours });

    await openOfferSheet(booker, job);

    expect(screen.queryAllByText(/the fee is paid even if you cancel/)).toHaveLength(expectedCount);
  },
);

test('reports a provider timeout as unconfirmed, without a way to pay again', async () => {
  const { booker, job } = await createJobWithApplicant();
  await setNextPaymentOutcome('timeout_after');
  await openOfferSheet(booker, job);

  submitOffer();

  expect(await screen.findByText('Confirming payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Pay|Retry payment)/ })).toBeNull();
});

test('holds the fee once when the offer is sent again after a lost response', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);
  await submitOfferAndLoseResponse(booker, job);

  submitOffer();

  expect(await screen.findByText('Fee held')).toBeOnTheScreen();
  expect(await listHeldAmounts(booker)).toEqual([22000]);
});

test('charges nothing when the time to reply was edited after a lost response', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);
  await submitOfferAndLoseResponse(booker, job);

  fireEvent.press(screen.getByRole('radio', { name: '15 min' }));
  submitOffer();

  expect((await getSentOffer(booker, job)).allowedActions).toContain('pay');
});

test('holds a fee that was edited after a refusal while offline', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);
  setNetworkCondition('offline');
  submitOffer();
  await screen.findByText(/Try again when you have signal/);
  await reconnect();

  await fillField('Fee', '240');
  submitOffer();

  await screen.findByText('Fee held');
  expect(await listHeldAmounts(booker)).toEqual([24000]);
});

test('keeps the typed fee and charges nothing when the job version is stale', async () => {
  const { booker, job } = await createJobWithApplicant();
  await openOfferSheet(booker, job);
  await fillField('Fee', '240');

  await callApi(booker, 'PUT', `/jobs/${job.id}`, {
    id: job.id,
    version: job.version,
    venue: {
      name: 'Oak Barn',
      address: '3 Pool Road',
      lat: job.venueSnapshot.lat,
      lng: job.venueSnapshot.lng,
    },
    actKind: job.actKind,
    date: job.date,
    startTime: '12:00',
    endTime: '15:00',
    feeMinor: job.feeMinor,
  });
  await screen.findByText(/Oak Barn/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // Restores the first version, as on a device that missed the `job.updated` event.
  act(() => void queryClient.setQueryData(queryKeys.jobs.detail(job.id), job));
  await screen.findByText(/Harbour Hall/);

  submitOffer();

  expect(await screen.findByText(/This job has just changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Fee')).toHaveDisplayValue('240');
  expect(await listHeldAmounts(booker)).toEqual([]);
});

test('disables sending and explains why when the server has no payment provider', async () => {
  const { booker, job } = await createJobWithApplicant();
  // The dev server always has a provider.
  queryClient.setQueryData(queryKeys.config, { payments: false });

  await openOfferSheet(booker, job);

  expect(screen.getByText(/Payments aren't set up/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay £220 and send offer' })).toBeDisabled();
});
