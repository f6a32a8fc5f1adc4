import { createBooker, createVenue } from '@test/fixtures';

import { fillVenue } from './support/jobForm';
import { expect, test } from './support/test';

async function createBookerWithVenue() {
  const booker = await createBooker();
  await createVenue(booker);
  return booker;
}

test('an added venue appears in the list', async ({ openApp }) => {
  const page = await openApp(await createBooker());
  await page.getByRole('button', { name: /^Saved venues/ }).click();

  await page.getByRole('button', { name: 'Add venue' }).click();
  await fillVenue(page);
  await page.getByRole('button', { name: 'Save venue' }).click();

  await expect(
    page.getByRole('button', { name: 'Harbour Hall, 12 Quay Road, Plymouth' }),
  ).toBeVisible();
});

test('saving an empty venue shows an error under each required field', async ({ openApp }) => {
  const page = await openApp(await createBooker(), '/venues/new');

  await page.getByRole('button', { name: 'Save venue' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    /venue's name/,
    /street address/,
    /Choose the town/,
  ]);
});

test('an edited address shows in the list', async ({ openApp }) => {
  const page = await openApp(await createBookerWithVenue(), '/venues');
  await page.getByRole('button', { name: /^Harbour Hall/ }).click();

  await page.getByRole('textbox', { name: 'Street address' }).fill('3 Dock Lane');
  await page.getByRole('button', { name: 'Save venue' }).click();

  await expect(page.getByRole('button', { name: /^Harbour Hall, 3 Dock Lane/ })).toBeVisible();
});

test('a deleted venue leaves the list', async ({ openApp }) => {
  const page = await openApp(await createBookerWithVenue(), '/venues');
  await page.getByRole('button', { name: /^Harbour Hall/ }).click();

  await page.getByRole('button', { name: 'Delete venue' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete venue' }).click();

  await expect(page.getByRole('heading', { name: 'No saved venues' })).toBeVisible();
});

test('a second venue on the free plan is saved after upgrading', async ({ openApp }) => {
  const page = await openApp(await createBookerWithVenue(), '/venues');
  await page.getByRole('button', { name: 'Add venue' }).click();
  await fillVenue(page, { name: 'Mill Hall' });

  await page.getByRole('button', { name: 'Save venue' }).click();
  await page.getByRole('button', { name: 'Upgrade and save' }).click();

  await expect(page.getByRole('button', { name: /^Mill Hall/ })).toBeVisible();
});
