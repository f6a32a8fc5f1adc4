import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import {
  createApplication,
  createBooker,
  createJob,
  createPerformer,
  getServerTime,
} from '@test/fixtures';

import { expect, pickDateTime, test } from './support/test';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillCredentials(page: Page, email: string, password: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

async function submitAccountStep(page: Page, age: number) {
  const dob = dayjs(await getServerTime()).subtract(age, 'year');
  await pressButton(page, 'Create account');
  await page.getByLabel('Name').fill('Sam Reed');
  await pickDateTime(page, 'Date of birth', dob.format('YYYY-MM-DD'));
  await fillCredentials(page, 'sam.reed@example.com', 'correct horse battery');
  await pressButton(page, 'Continue');
}

async function choosePhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}

test('sign-up refuses a 17-year-old with an age message', async ({ openApp }) => {
  const page = await openApp(null);

  await submitAccountStep(page, 17);

  await expect(page.getByText('You must be 18 or over to use Understudy.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeVisible();
});

test('a photo chosen during sign-up is saved to the new account', async ({ openApp }) => {
  const page = await openApp(null);
  await submitAccountStep(page, 30);
  await page.getByRole('checkbox', { name: 'I book' }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Town').fill('plymouth');
  await pressButton(page, /^Plymouth, .*GB$/);
  await pressButton(page, 'Continue');

  await choosePhoto(page);
  await pressButton(page, 'Create account');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: /^Sam Reed/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test('a profile photo can be removed', async ({ openApp }) => {
  const page = await openApp(await createPerformer(), '/settings/profile');
  await choosePhoto(page);
  await page.getByText('Photo updated.').waitFor();

  await pressButton(page, 'Change photo');
  await pressButton(page, 'Remove photo');

  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeVisible();
});

test('deleting an account ends its sign-in and cancels its open jobs', async ({ openApp }) => {
  const [booker, performer] = await Promise.all([createBooker(), createPerformer()]);
  const job = await createJob(booker);
  await createApplication(performer, job);
  const page = await openApp(booker, '/profile');

  await pressButton(page, 'Account and privacy');
  await pressButton(page, 'Delete account');
  await expect(page.getByText('1 open job is cancelled')).toBeVisible();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await pressButton(page, 'Sign in');
  await fillCredentials(page, booker.email, booker.password);
  await pressButton(page, 'Sign in');
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  const performerPage = await openApp(performer, `/jobs/${job.id}`);
  await expect(performerPage.getByText('Cancelled', { exact: true })).toBeVisible();
});
