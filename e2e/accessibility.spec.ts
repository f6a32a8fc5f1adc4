import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  createApplication,
  createBooker,
  createBooking,
  createJob,
  createPaidOffer,
  createPerformer,
} from '@test/fixtures';

import { expect, test } from './support/test';

// Contrast cannot be measured during a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Waits for `content` and for every skeleton to go, and then runs axe on the page. */
async function expectNoSeriousViolations(page: Page, content: string) {
  await expect(page.getByText(content).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  // The legacy mode saves opening a blank page for each run, which only iframes need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `${page.url()} with "${content}"`).toEqual([]);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test('the signed-out screens have no serious accessibility violation', async ({ openApp }) => {
  const page = await openApp(null);
  await expectNoSeriousViolations(page, 'Last-minute cover');

  await pressButton(page, 'Sign in');
  await expectNoSeriousViolations(page, 'Welcome back');

  await pressButton(page, 'Create an account');
  await pressButton(page, 'Continue');
  await expectNoSeriousViolations(page, 'Enter your name.');
});

test("the performer's screens have no serious accessibility violation", async ({ openApp }) => {
  const { booker, performer } = await createBooking();
  const job = await createJob(booker, { title: 'Pit drums', startOffsetHours: 120 });
  await createApplication(performer, job, 'Free that night.');
  await createPaidOffer(booker, job, performer);
  const page = await openApp(performer);
  await expectNoSeriousViolations(page, 'Harbour Hall');

  await pressButton(page, 'Filters');
  await expectNoSeriousViolations(page, 'Minimum fee');
  await pressButton(page, 'Close');

  await pressButton(page, /^Pit drums/);
  await expectNoSeriousViolations(page, 'Payment terms');
  await pressButton(page, 'View offer');
  await expectNoSeriousViolations(page, 'Accept offer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await selectTab(page, 'My stuff');
  await expectNoSeriousViolations(page, 'Offers waiting for a reply');
  await pressButton(page, /Booked$/);
  await expectNoSeriousViolations(page, 'Your fee');
  await pressButton(page, 'Back');
  await selectTab(page, 'Calendar');
  await expectNoSeriousViolations(page, 'Day off');

  await selectTab(page, 'Messages');
  await expectNoSeriousViolations(page, 'Offer made');
  await pressButton(page, /Offer made/);
  await expectNoSeriousViolations(page, 'Free that night.');
  await pressButton(page, 'Back');

  await pressButton(page, 'Notifications');
  await expectNoSeriousViolations(page, 'offered you');
  await pressButton(page, 'Back');

  await selectTab(page, 'Profile');
  await expectNoSeriousViolations(page, 'Home area');
  await pressButton(page, 'Payments');
  await expectNoSeriousViolations(page, 'Held for you');
  await pressButton(page, 'Back');
  await pressButton(page, 'Plan');
  await expectNoSeriousViolations(page, 'Upgrade to Pro');
});

test("the booker's screens have no serious accessibility violation", async ({ openApp }) => {
  const booker = await createBooker();
  const job = await createJob(booker);
  await createApplication(await createPerformer(), job, 'Free that night.');
  await createApplication(await createPerformer({ displayName: 'Mina Kowal' }), job);
  const page = await openApp(booker);
  await expectNoSeriousViolations(page, 'Needs you');

  await pressButton(page, 'Post a job');
  await expectNoSeriousViolations(page, 'Venue name');
  await pressButton(page, 'Close');

  await pressButton(page, /^Needs you/);
  await expectNoSeriousViolations(page, 'Cancel job');
  await pressButton(page, 'Choose cover');
  await expectNoSeriousViolations(page, 'Free that night.');
  await pressButton(page, 'Make offer');
  await expectNoSeriousViolations(page, 'Time to reply');
});
