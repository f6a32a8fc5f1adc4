import { screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import {
  callApi,
  createApplication,
  createBooker,
  createJob,
  createPaidOffer,
  createPerformer,
} from '@test/fixtures';
import { createTestDevice, pressButton, renderApp } from '@test/jest';

async function createOfferPush() {
  const [booker, performer] = await Promise.all([createBooker(), createPerformer()]);
  const job = await createJob(booker);
  await createApplication(performer, job);
  await createPaidOffer(booker, job, performer);
  const [{ id, userId, refType, refId }] = (await callApi(performer, 'GET', '/notifications'))
    .items;
  return { performer, push: { notificationId: id, userId, refType, refId } };
}

async function renderFeedBeforePrompt(pushPromptAnswer) {
  const device = Object.assign(createTestDevice(), {
    pushPermission: 'undetermined',
    pushPromptAnswer,
  });
  return renderApp({ account: await createPerformer(), path: '/notifications', device });
}

test('the system is not asked before the user has read why', async () => {
  const { device } = await renderFeedBeforePrompt('granted');

  await screen.findByText(/the moment an offer arrives/);

  expect(device).toMatchObject({ pushPermission: 'undetermined', pushToken: null });
});

test('granting the permission registers the device with the server', async () => {
  await renderFeedBeforePrompt('granted');

  await pressButton('Turn on');

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKeys.device.pushRegistration)?.status).toBe('success'),
  );
});

test('refusing the permission shows a banner that links to Settings', async () => {
  const { device } = await renderFeedBeforePrompt('denied');
  await pressButton('Turn on');

  await pressButton('Settings');

  expect(device.adapters.openSettings).toHaveBeenCalled();
});

test('a push tapped while the app runs opens its screen', async () => {
  const { performer, push } = await createOfferPush();
  const { device } = await renderApp({ account: performer });

  device.tapPush(push);

  expect(await screen.findByRole('button', { name: 'Accept offer' })).toBeOnTheScreen();
});

test('a push tapped while the app is closed opens its screen, and Back leads Home', async () => {
  const { performer, push } = await createOfferPush();
  const device = createTestDevice();
  device.tapPush(push);

  await renderApp({ account: performer, device });

  await screen.findByRole('button', { name: 'Accept offer' });
  await pressButton(/^(Back|Close)$/);
  expect(await screen.findByRole(TAB_ROLE, { name: 'Find work' })).toBeSelected();
});

test("another account's push opens nothing", async () => {
  const { push } = await createOfferPush();
  const device = createTestDevice();
  device.tapPush(push);

  await renderApp({ account: await createPerformer(), path: '/notifications', device });

  expect(await screen.findByText('All quiet')).toBeOnTheScreen();
});
