import { createBooking } from '@test/fixtures';

import { expect, test } from './support/test';

test('cancelling 72 hours before the start refunds the payment and notifies the performer', async ({
  openApp,
}) => {
  const { booker, performer, job, booking } = await createBooking({ startOffsetHours: 72 });
  const page = await openApp(booker, `/jobs/${job.id}`);

  await page.getByRole('button', { name: 'Cancel job' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Refunded to you\s*£220/);
  await page.getByRole('button', { name: 'Cancel this job' }).click();
  await expect(page.getByText('This job was cancelled.')).toBeVisible();

  await page.goto(`/payments/${booking.paymentId}`);
  await expect(page.getByText('Refunded', { exact: true }).first()).toBeVisible();
  const performerPage = await openApp(performer, '/notifications');
  await expect(performerPage.getByRole('button', { name: /cancelled/i })).toBeVisible();
});
