import type { Page } from '@playwright/test';

import {
  createBooker,
  createJob,
  createJobWithApplicant,
  createPaidOffer,
  createPerformer,
  DEFAULT_LOCATION,
  upgradeToPro,
} from '@test/fixtures';

import { restartOffline } from './support/offline';
import { expect, test } from './support/test';

const EMPTY_MESSAGE = 'No open jobs nearby — widen your radius or go on standby.';
const KM_PER_DEGREE_OF_LATITUDE = 111.2;

function createPerformerAtDistance(distanceKm: number) {
  const homeLat = DEFAULT_LOCATION.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE;
  return createPerformer({ homeLat, radiusKm: 25 });
}

/** Presses the slider named `name` at `fraction` of its width. */
async function pressSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

test('a job 10 km away is listed at a radius of 25 km and gone at 5 km', async ({ openApp }) => {
  const job = await createJob(await createBooker());
  const page = await openApp(await createPerformerAtDistance(10));
  await expect(page.getByRole('button', { name: job.title })).toContainText('10 km');

  await page.getByRole('button', { name: 'Filters' }).click();
  await pressSlider(page, 'Distance', 0.005);
  await expect(page.getByText('Up to 5 km')).toBeVisible();
  await page.getByRole('button', { name: 'Show jobs' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByRole('button', { name: job.title })).toBeHidden();
});

test("a minimum fee above the job's fee empties the list and shows the empty message", async ({
  openApp,
}) => {
  const job = await createJob(await createBooker(), { feeMinor: 22000 });
  const page = await openApp(await createPerformer());
  await expect(page.getByRole('button', { name: job.title })).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await pressSlider(page, 'Minimum fee', 0.5);
  await expect(page.getByText('£250')).toBeVisible();
  await page.getByRole('button', { name: 'Show jobs' }).click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByRole('button', { name: job.title })).toBeHidden();
});

test('Widen radius finds a job beyond the home radius', async ({ openApp }) => {
  const job = await createJob(await createBooker());
  const page = await openApp(await createPerformerAtDistance(40));
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await page.getByRole('button', { name: 'Widen radius' }).click();

  await expect(page.getByRole('button', { name: job.title })).toBeVisible();
});

test('scrolling loads the jobs beyond the first page', async ({ openApp }) => {
  const booker = await createBooker();
  await upgradeToPro(booker);
  for (let day = 1; day <= 55; day += 1) {
    await createJob(booker, { title: `Tour night ${day}`, startOffsetHours: day * 24 });
  }
  const page = await openApp(await createPerformer());
  await page.getByText('Tour night 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Tour night 55')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the cached feed is readable after a restart without a connection', async ({
  openApp,
  apiUrl,
}) => {
  const job = await createJob(await createBooker());
  const page = await openApp(await createPerformer());

  await restartOffline(page, apiUrl, job.id);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: job.title })).toBeVisible();
});

test('a job that was only listed shows its summary without a connection', async ({ openApp }) => {
  const job = await createJob(await createBooker());
  const page = await openApp(await createPerformer());
  await expect(page.getByRole('button', { name: job.title })).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: job.title }).click();

  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
});

test('My acts hides a job that asks for another skill', async ({ openApp }) => {
  const booker = await createBooker();
  await createJob(booker, { title: 'Pit drums', skill: 'musician_drums' });
  await createJob(booker, { title: 'Soul bass', skill: 'musician_bass' });
  const page = await openApp(await createPerformer({ skills: ['musician_bass'] }));

  await page.getByRole('checkbox', { name: 'My acts' }).click();

  await expect(page.getByRole('button', { name: /Harbour Hall/ })).toHaveText([/^Soul bass/]);
});

test('a pending offer opens from above the feed', async ({ openApp }) => {
  const { booker, performer, job } = await createJobWithApplicant();
  await createPaidOffer(booker, job, performer);
  const page = await openApp(performer);

  await page.getByRole('button', { name: 'Reply' }).click();

  await expect(page.getByRole('button', { name: 'Accept offer' })).toBeEnabled();
});
