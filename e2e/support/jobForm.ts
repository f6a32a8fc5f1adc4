import type { Page } from '@playwright/test';

import type { Job } from '@/types/api';

import { pickDateTime } from './test';

export async function fillVenue(page: Page, { name = 'Harbour Hall', town = 'Plymouth' } = {}) {
  await page.getByRole('textbox', { name: 'Venue name' }).fill(name);
  await page.getByRole('textbox', { name: 'Street address' }).fill('12 Quay Road');
  await page.getByRole('textbox', { name: 'Town' }).fill(town);
  await page
    .getByRole('button', { name: new RegExp(`^${town},`) })
    .first()
    .click();
}

/** Fills every required field but the venue. The date defaults to tomorrow. */
export async function fillJob(
  page: Page,
  { date = '', startTime = '20:00', endTime = '23:00', fee = '220' } = {},
) {
  if (date) await pickDateTime(page, 'Date', date);
  else await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await pickDateTime(page, 'Starts', startTime);
  await pickDateTime(page, 'Ends', endTime);
  await page.getByRole('radio', { name: 'Musician' }).click();
  await page.getByRole('textbox', { name: 'Total fee' }).fill(fee);
}

/** Presses Publish, waits for Job detail and returns the job that the server created. */
export async function publishJob(page: Page): Promise<Job> {
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/jobs') && candidate.status() === 201,
  );
  await page.getByRole('button', { name: 'Publish' }).click();
  const job = await (await response).json();
  await page.waitForURL(`/jobs/${job.id}`);
  return job;
}
