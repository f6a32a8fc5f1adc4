import type { Page } from '@playwright/test';

import { getServerTime } from '@test/fixtures';

import { expect } from './test';

function getMonthIndex(date: string) {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Opens the schedule's calendar at the month of `date`, and returns that date's cell. */
export async function openCalendarDay(page: Page, date: string) {
  const today = (await getServerTime()).toLocaleDateString('sv-SE', { timeZone: 'Europe/London' });
  await page.goto('/schedule');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByTestId(`calendar-day-${today}`)).toBeVisible();
  for (let index = getMonthIndex(today); index < getMonthIndex(date); index += 1) {
    await page.getByRole('button', { name: 'Next month' }).click();
  }
  return page.getByTestId(`calendar-day-${date}`);
}
