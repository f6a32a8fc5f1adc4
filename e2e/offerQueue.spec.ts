import {
  advanceClock,
  callApi,
  createBooker,
  createFavorite,
  createJob,
  createPaidOffer,
  listHeldAmounts,
} from '@test/fixtures';

import { expect, test } from './support/test';

test('a duplicated job reaches a paid offer queue in 8 taps', async ({ openApp }) => {
  const booker = await createBooker();
  const earlierJob = await createJob(booker, { startTime: '19:00', endTime: '22:00' });
  await callApi(booker, 'POST', `/jobs/${earlierJob.id}/cancel`, {});
  await createFavorite(booker, 'Priya Nair');
  await createFavorite(booker, 'Mina Kowal');
  await createFavorite(booker, 'Theo Brandt');
  const bookerPage = await openApp(booker);
  const tapTargets = [
    bookerPage.getByRole('button', { name: /^Drums for a wedding band/ }),
    bookerPage.getByRole('radio', { name: 'Tomorrow' }),
    bookerPage.getByRole('button', { name: 'Publish' }),
    bookerPage.getByRole('button', { name: 'Make offer to Priya Nair' }),
    bookerPage.getByRole('radio', { name: '15 min' }),
    bookerPage.getByRole('checkbox', { name: 'Mina Kowal' }),
    bookerPage.getByRole('checkbox', { name: 'Theo Brandt' }),
    bookerPage.getByRole('button', { name: 'Pay £220 and send offer' }),
  ];

  for (const target of tapTargets) await target.click();

  await expect(bookerPage.getByText('Fee held', { exact: true })).toBeVisible();
});

test('the third performer of an offer queue is booked on one hold', async ({ openApp }) => {
  const booker = await createBooker();
  const firstPerformer = await createFavorite(booker, 'Priya Nair');
  const secondPerformer = await createFavorite(booker, 'Mina Kowal');
  const thirdPerformer = await createFavorite(booker, 'Theo Brandt');
  const offer = await createPaidOffer(booker, await createJob(booker), firstPerformer, {
    expiresInMinutes: 15,
    queuedPerformerIds: [secondPerformer.user.id, thirdPerformer.user.id],
  });
  const bookerPage = await openApp(booker, `/offers/${offer.id}`);

  await advanceClock({ minutes: 15 });
  const secondPage = await openApp(secondPerformer, '/schedule');
  await secondPage.getByRole('button', { name: /£220, Offer$/ }).click();
  await secondPage.getByRole('button', { name: 'Decline' }).click();
  await secondPage.getByRole('button', { name: 'Decline offer' }).click();
  const thirdPage = await openApp(thirdPerformer, '/schedule');
  await thirdPage.getByRole('button', { name: /£220, Offer$/ }).click();
  await thirdPage.getByRole('button', { name: 'Accept offer' }).click();

  await expect(bookerPage.getByText('Theo Brandt accepted your offer')).toBeVisible();
  expect(await listHeldAmounts(booker)).toEqual([22000]);
});
