import { createApplication, createBooker, createJob, createPerformer } from '@test/fixtures';

import { expect, test } from './support/test';

test('the bell counts a new notification without a refresh, and it opens its screen', async ({
  openApp,
}) => {
  const booker = await createBooker();
  const job = await createJob(booker);
  const page = await openApp(booker);
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await createApplication(await createPerformer(), job);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /^Unread · Priya Nair/ }).click();

  await expect(page).toHaveURL(`/jobs/${job.id}/applicants`);
});
