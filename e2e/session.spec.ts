import { createBooker, createJob, createPerformer } from '@test/fixtures';

import { expect, test } from './support/test';

test('a job link opened while signed out leads to that job after sign-in', async ({ openApp }) => {
  const performer = await createPerformer();
  const job = await createJob(await createBooker());
  const page = await openApp(null, `/jobs/${job.id}`);

  await page.getByRole('button', { name: /sign in/i }).click();
  await page.getByLabel('Email', { exact: true }).fill(performer.email);
  await page.getByLabel('Password', { exact: true }).fill(performer.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === `/jobs/${job.id}`);
});

test('a request without a response times out, and Retry loads the screen', async ({
  openApp,
  apiUrl,
}) => {
  const page = await openApp(await createPerformer());
  await page.route(`${apiUrl}/notifications`, () => undefined);

  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('That took too long')).toBeVisible({ timeout: 40_000 });
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('All quiet')).toBeVisible();
});

test.describe('with the dev seed', () => {
  test.use({ isSeeded: true });

  test('the dev menu signs in with a test login', async ({ openApp }) => {
    const page = await openApp(null);

    await page.getByRole('button', { name: 'Dev menu' }).click();
    await page.getByRole('button', { name: 'Jude Okafor' }).click();

    await expect(page.getByRole('heading', { name: 'Find work' })).toBeVisible();
  });
});
