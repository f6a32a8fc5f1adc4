import { createApplication, createBooker, createJob, createPerformer } from '@test/fixtures';

import { expect, test } from './support/test';

async function openFourthApplication(openApp) {
  const performer = await createPerformer();
  for (let count = 0; count < 3; count += 1) {
    await createApplication(performer, await createJob(await createBooker()));
  }
  const job = await createJob(await createBooker());
  const page = await openApp(performer, `/jobs/${job.id}`);
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await page.getByRole('textbox', { name: /^Message to/ }).fill('The kit is in the car.');
  return page;
}

test('a fourth application prompts to upgrade, and is sent after the purchase', async ({
  openApp,
}) => {
  const page = await openFourthApplication(openApp);

  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByText('You have 3 active applications')).toBeVisible();
  await page.getByRole('button', { name: 'Upgrade and apply' }).click();

  await expect(page.getByRole('status')).toHaveText(/Application sent/);
  await expect(page.getByRole('button', { name: /^Withdraw/ })).toBeVisible();
});

test('closing the upgrade prompt keeps the typed application', async ({ openApp }) => {
  const page = await openFourthApplication(openApp);
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('textbox', { name: /^Message to/ })).toHaveValue(
    'The kit is in the car.',
  );
});

test('a failed purchase can be tried again', async ({ openApp }) => {
  const page = await openApp(await createPerformer(), '/plan');
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('radio', { name: 'Fails' }).click();

  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await expect(page.getByRole('alert')).toHaveText(/The purchase didn't go through/);
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

  await expect(page.getByRole('heading', { name: "You're on Pro." })).toBeVisible();
});
