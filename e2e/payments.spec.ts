import { readFile } from 'node:fs/promises';

import { completeBooking, createBooking } from '@test/fixtures';

import { expect, pickDateTime, test } from './support/test';

test('a fee that waits for payout details is paid once they are added', async ({ openApp }) => {
  const { performer, booking } = await createBooking();
  await completeBooking(booking);
  const page = await openApp(performer, '/payments');
  await expect(page.getByText('You have money waiting')).toBeVisible();

  await page.getByRole('button', { name: 'Payout account, Not added' }).click();
  await page.getByLabel('Name on the account').fill('Priya Nair');
  await page.getByLabel('Account number or IBAN').fill('3192 4821');
  await page.getByLabel('Sort code').fill('60-16-13');
  await page.getByRole('button', { name: 'Save payout account' }).click();

  await expect(page.getByRole('button', { name: 'Harbour Hall · £220 · Paid' })).toBeVisible();
  await expect(page.getByRole('radio', { name: '£220' })).toBeChecked();
});

test("a payment's receipt leads to its booking", async ({ openApp }) => {
  const { booker, booking } = await createBooking();
  const page = await openApp(booker, '/payments');

  await page.getByRole('button', { name: 'Harbour Hall · £220 · Held' }).click();
  await page.getByRole('button', { name: 'View booking' }).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('payments export as UTF-8 CSV in which a formula stays text', async ({ openApp }) => {
  const { performer, job } = await createBooking({ title: '=Café+1' });
  const page = await openApp(performer, '/payments');
  await page.getByRole('button', { name: 'Export payments' }).click();
  await pickDateTime(page, 'To', job.date);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF\w.*'=Café\+1/s);
});
