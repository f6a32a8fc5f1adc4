import AxeBuilder from '@axe-core/playwright';

import { createApplication, createBooking, createJob, createPaidOffer } from '@test/fixtures';

import { expect, test } from './support/test';

/** Returns the serious and critical findings on the screen at each of `paths`. */
async function listSeriousFindings(page, paths) {
  const findings = [];
  for (const path of paths) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await expect(page.getByRole('button', { name: 'Dev menu' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') {
        findings.push(`${path}: ${id}: ${nodes[0].html}`);
      }
    }
  }
  return findings;
}

test('the sign-in screens have no serious accessibility finding', async ({ openApp }) => {
  const paths = ['/welcome', '/sign-in', '/sign-up'];

  expect(await listSeriousFindings(await openApp(null), paths)).toEqual([]);
});

test("a performer's screens have no serious accessibility finding", async ({ openApp }) => {
  const { booker, performer, booking } = await createBooking();
  const job = await createJob(booker, { startOffsetHours: 120 });
  await createApplication(performer, job);
  const offer = await createPaidOffer(booker, job, performer);
  const paths = [
    '/',
    '/schedule',
    '/messages',
    '/profile',
    '/notifications',
    '/payments',
    '/plan',
    `/jobs/${job.id}`,
    `/offers/${offer.id}`,
    `/bookings/${booking.id}`,
    `/threads/${booking.threadId}`,
  ];

  expect(await listSeriousFindings(await openApp(performer), paths)).toEqual([]);
});

test("a booker's screens have no serious accessibility finding", async ({ openApp }) => {
  const { booker, job, booking } = await createBooking();
  const paths = ['/', '/jobs/new', `/jobs/${job.id}/applicants`, `/payments/${booking.paymentId}`];

  expect(await listSeriousFindings(await openApp(booker), paths)).toEqual([]);
});
