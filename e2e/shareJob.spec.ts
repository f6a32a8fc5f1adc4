import type { Page } from '@playwright/test';

import { createBooker, createJob } from '@test/fixtures';

import { expect, pickDateTime, test } from './support/test';

async function signUpAsPerformer(page: Page) {
  const continueButton = page.getByRole('button', { name: 'Continue', exact: true });
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Name').fill('Sam Reed');
  await pickDateTime(page, 'Date of birth', '1990-04-09');
  await page.getByLabel('Email').fill('sam.reed@example.com');
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'I perform' }).check();
  await page.getByRole('checkbox', { name: 'Musician' }).check();
  await continueButton.click();
  await page.getByLabel('Town').fill('Plymouth');
  await page.getByRole('button', { name: /^Plymouth, .*GB$/ }).click();
  await continueButton.click();
  await page.getByRole('button', { name: 'Create account' }).click();
}

test('a shared link leads a new user through sign-up and back to the job', async ({
  openApp,
  apiUrl,
}) => {
  const booker = await createBooker();
  const job = await createJob(booker);
  const bookerPage = await openApp(booker, `/jobs/${job.id}`);
  await bookerPage.getByRole('button', { name: 'Share job' }).click();
  const sharedText = await bookerPage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp(null, apiUrl + new URL(sharedText.match(/http\S+/)![0]).pathname);
  const appLink = await page.getByRole('link', { name: 'See the job' }).getAttribute('href');
  // A phone opens the app at the link's path.
  await page.goto(appLink!.replace('understudy://', '/'));
  await signUpAsPerformer(page);

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeVisible();
});
