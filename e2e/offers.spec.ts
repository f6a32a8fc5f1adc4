import {
  advanceClock,
  createApplication,
  createJobWithApplicant,
  createPaidOffer,
  createPerformer,
  setNextPaymentOutcome,
} from '@test/fixtures';

import { openCalendarDay } from './support/schedule';
import { expect, test } from './support/test';

test('a paid and accepted offer books the job, declines the other applicants and marks both calendars', async ({
  openApp,
}) => {
  const { booker, performer, job } = await createJobWithApplicant();
  await createApplication(await createPerformer({ displayName: 'Mina Kowal' }), job);
  const bookerPage = await openApp(booker, `/jobs/${job.id}/applicants`);

  await bookerPage.getByRole('button', { name: 'Make offer to Priya Nair' }).click();
  await bookerPage.getByRole('textbox', { name: 'Fee' }).fill('240');
  await bookerPage.getByRole('button', { name: 'Pay £240 and send offer' }).click();
  await expect(bookerPage.getByText('Fee held', { exact: true })).toBeVisible();
  const performerPage = await openApp(performer, '/schedule');
  await performerPage
    .getByRole('button', { name: /Drums for a wedding band.*£240, Offer/ })
    .click();
  await performerPage.getByRole('button', { name: 'Accept offer' }).click();
  await expect(performerPage.getByRole('heading', { name: "You're booked" })).toBeVisible();

  await bookerPage.goto(`/jobs/${job.id}`);
  await expect(
    bookerPage.getByText('Booked', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  await bookerPage.goto(`/jobs/${job.id}/applicants`);
  await expect(
    bookerPage.getByRole('button', { name: 'Mina Kowal', exact: true }).locator('..'),
  ).toContainText('Declined');
  for (const page of [bookerPage, performerPage]) {
    const day = await openCalendarDay(page, job.date);
    await expect(day.getByTestId('calendar-marker-success')).toBeVisible();
    await day.click();
    await expect(
      page.getByRole('button', { name: /Drums for a wedding band.*£240, Booked/ }),
    ).toBeVisible();
  }
});

test('an offer left 2 hours without a reply shows as expired, and the booker can offer again', async ({
  openApp,
}) => {
  const { booker, performer, job } = await createJobWithApplicant();
  const offer = await createPaidOffer(booker, job, performer);
  const bookerPage = await openApp(booker, `/offers/${offer.id}`);
  await expect(bookerPage.getByText('Fee held', { exact: true })).toBeVisible();

  await advanceClock({ hours: 2 });

  const performerPage = await openApp(performer, `/offers/${offer.id}`);
  await expect(performerPage.getByText('Expired', { exact: true })).toBeVisible();
  await expect(bookerPage.getByText('Expired', { exact: true })).toBeVisible();
  await bookerPage.getByRole('button', { name: 'Make another offer' }).click();
  await bookerPage.getByRole('button', { name: 'Make offer to Priya Nair' }).click();
  await bookerPage.getByRole('button', { name: 'Pay £220 and send offer' }).click();
  await expect(bookerPage.getByText('Fee held', { exact: true })).toBeVisible();
});

test('a failed payment shows its reason and blocks acceptance until Retry succeeds', async ({
  openApp,
}) => {
  const { booker, performer, job } = await createJobWithApplicant();
  await setNextPaymentOutcome('fail', 'Your card has expired.');
  const bookerPage = await openApp(
    booker,
    `/jobs/${job.id}/applicants?performerId=${performer.user.id}`,
  );

  await bookerPage.getByRole('button', { name: 'Pay £220 and send offer' }).click();
  await expect(bookerPage.getByText('Payment failed', { exact: true })).toBeVisible();
  await expect(bookerPage.getByText('Your card has expired.')).toBeVisible();
  const performerPage = await openApp(performer, new URL(bookerPage.url()).pathname);
  await expect(performerPage.getByText('Waiting for payment')).toBeVisible();
  await expect(performerPage.getByRole('button', { name: 'Accept offer' })).toBeDisabled();
  await bookerPage.getByRole('button', { name: 'Retry payment' }).click();

  await expect(bookerPage.getByText('Fee held', { exact: true })).toBeVisible();
  await expect(performerPage.getByRole('button', { name: 'Accept offer' })).toBeEnabled();
});
