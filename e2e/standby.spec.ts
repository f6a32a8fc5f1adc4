import {
  advanceClock,
  createBooker,
  createJob,
  createPerformer,
  createStandbyPerformer,
  setServerTime,
  upgradeToPro,
} from '@test/fixtures';

import { expect, test } from './support/test';

test('standby lasts for the chosen duration', async ({ openApp }) => {
  await setServerTime('2027-06-11T14:00:00+01:00');
  const performer = await createPerformer();
  await upgradeToPro(performer);
  const page = await openApp(performer);

  await page.getByRole('switch', { name: 'Go on standby' }).click();
  await page.getByRole('radio', { name: '24 h' }).click();
  await page.getByRole('button', { name: 'Start standby' }).click();

  await expect(page.getByRole('switch', { name: "You're on standby" })).toContainText(
    /until 14:0\d tomorrow/,
  );
});

test('a free performer is asked to upgrade, and standby starts after the purchase', async ({
  openApp,
}) => {
  const page = await openApp(await createPerformer());

  await page.getByRole('button', { name: 'Go on standby' }).click();
  await page.getByRole('button', { name: 'Start standby' }).click();
  await page.getByRole('button', { name: 'Upgrade and go on standby' }).click();

  await expect(page.getByRole('switch', { name: "You're on standby" })).toBeChecked();
});

test('the switch ends standby', async ({ openApp }) => {
  const page = await openApp(await createStandbyPerformer());

  await page.getByRole('switch', { name: "You're on standby" }).click();

  await expect(page.getByRole('switch', { name: 'Go on standby' })).not.toBeChecked();
});

test('standby shows as off once its duration has passed', async ({ openApp }) => {
  const page = await openApp(await createStandbyPerformer());
  await expect(page.getByRole('switch', { name: "You're on standby" })).toBeChecked();

  await advanceClock({ hours: 12 });
  // Any response synchronizes the app's clock with the server's.
  await page.getByRole('radio', { name: 'Weekend' }).click();

  await expect(page.getByRole('switch', { name: 'Go on standby' })).not.toBeChecked();
});

test("a standby performer appears on the booker's home for a job within 48 hours", async ({
  openApp,
}) => {
  await createStandbyPerformer();
  const booker = await createBooker();
  await createJob(booker, { startOffsetHours: 7 });

  const page = await openApp(booker);

  await expect(page.getByRole('button', { name: /^Needs you/ })).toContainText('1 on standby');
});
