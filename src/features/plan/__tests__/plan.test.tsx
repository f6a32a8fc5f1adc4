import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openUpgradePrompt } from '@/stores/upgradeStore';
import { callApi, createPerformer, upgradeToPro } from '@test/fixtures';
import { pressButton, reconnect, renderApp, setNetworkCondition } from '@test/jest';

import { fakeBillingService, useFakeBillingStore } from '../../../../dev/fakes/billingService';

async function renderPlan(billingOverrides = {}) {
  const account = await createPerformer();
  const billingService = { ...fakeBillingService, ...billingOverrides };
  await renderApp({ account, path: '/plan', dependencies: { billingService } });
  return account;
}

async function getServerPlan(account) {
  return (await callApi(account, 'GET', '/me')).plan;
}

test('a purchase upgrades the account on the server', async () => {
  const account = await renderPlan();

  await pressButton('Upgrade to Pro');

  expect(await screen.findByText("You're on Pro.")).toBeOnTheScreen();
  expect(await getServerPlan(account)).toBe('pro');
});

test.each([
  ['fail', /The purchase didn't go through/],
  ['cancel', /Purchase cancelled/],
])(
  'the store outcome "%s" is explained and keeps the free plan',
  async (nextOutcome, expectedText) => {
    const account = await renderPlan();
    useFakeBillingStore.setState({ nextOutcome });

    await pressButton('Upgrade to Pro');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await getServerPlan(account)).toBe('free');
  },
);

test('a purchase that the server missed is confirmed without buying again', async () => {
  const purchase = jest.fn(async (planId) => {
    setNetworkCondition('offline');
    return fakeBillingService.purchase(planId);
  });
  await renderPlan({ purchase });
  await pressButton('Upgrade to Pro');
  await screen.findByText(/couldn't confirm your purchase/);
  await reconnect();

  await pressButton('Confirm my purchase');

  expect(await screen.findByText("You're on Pro.")).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('Restore applies an earlier purchase', async () => {
  await renderPlan();
  await fakeBillingService.purchase('pro');

  await pressButton('Restore purchase');

  expect(await screen.findByText("You're on Pro.")).toBeOnTheScreen();
});

test('Restore says when there is no purchase', async () => {
  await renderPlan();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/doesn't have an active subscription/)).toBeOnTheScreen();
});

test("Restore refuses another account's subscription", async () => {
  const subscriber = await createPerformer();
  await upgradeToPro(subscriber);
  await renderPlan({ restore: async () => `dev-receipt:${subscriber.user.id}:pro` });

  await pressButton('Restore purchase');

  expect(await screen.findByText(/belongs to another Understudy account/)).toBeOnTheScreen();
});

test('a subscription that lapses in the store returns the account to the free plan', async () => {
  const account = await renderPlan();
  await pressButton('Upgrade to Pro');

  await pressButton('Manage subscription');

  expect(await screen.findByText(/You're on the free plan/)).toBeOnTheScreen();
  expect(await getServerPlan(account)).toBe('free');
});

test('a build without a billing provider says so and sells nothing', async () => {
  await renderApp({
    account: await createPerformer(),
    path: '/plan?limitName=active_applications',
    dependencies: { billingService: undefined },
  });

  expect(await screen.findByText(/Pro isn't on sale/)).toBeOnTheScreen();
  expect(screen.getByText(/Withdraw one in My stuff/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upgrade/ })).not.toBeOnTheScreen();
});

describe('the upgrade prompt', () => {
  async function renderPrompt(limitName) {
    const resumeAction = jest.fn();
    await renderApp({ account: await createPerformer(), path: '/notifications' });
    act(() => openUpgradePrompt(limitName, resumeAction));
    return resumeAction;
  }

  test.each([
    ['active_applications', /You have 3 active applications/],
    ['open_jobs', /You have 2 open jobs/],
    ['saved_venues', /You have 1 saved venue,/],
    ['standby', /Standby is part of Pro/],
  ])('names the limit %s', async (limitName, expectedText) => {
    await renderPrompt(limitName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('closes after the purchase and resumes the action', async () => {
    const resumeAction = await renderPrompt('standby');

    await pressButton('Upgrade and go on standby');

    expect(await screen.findByText('All quiet')).toBeOnTheScreen();
    expect(resumeAction).toHaveBeenCalledTimes(1);
  });

  test('once dismissed, does not resume the action on a later purchase', async () => {
    const resumeAction = await renderPrompt('standby');
    await pressButton('Close');
    await screen.findByText('All quiet');

    act(() => router.navigate('/plan'));
    await pressButton('Upgrade to Pro');

    await screen.findByText("You're on Pro.");
    expect(resumeAction).not.toHaveBeenCalled();
  });
});
