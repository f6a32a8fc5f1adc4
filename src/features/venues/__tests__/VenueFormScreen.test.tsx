import { act, screen } from '@testing-library/react-native';

import type { VenuePage } from '@/types/api';
import { callApi, createBooker, waitUntil } from '@test/fixtures';
import { fillField, pressButton, reconnect, renderApp, setNetworkCondition } from '@test/jest';

test('an edit made after a lost response reaches the saved venue', async () => {
  const booker = await createBooker();
  const listVenues = async () => (await callApi<VenuePage>(booker, 'GET', '/venues')).items;
  await renderApp({ account: booker, path: '/venues/new' });
  await fillField('Venue name', 'Harbour Hall');
  await fillField('Street address', '12 Quay Road');
  await fillField('Town', 'truro');
  await pressButton(/^Truro, Cornwall/);
  setNetworkCondition('responses_lost');
  await pressButton('Save venue');
  await act(() => waitUntil(async () => (await listVenues()).length > 0));
  setNetworkCondition('offline');
  await screen.findByText(/Try again when you have signal/);
  await reconnect();

  await fillField('Street address', '3 Dock Lane');
  await pressButton('Save venue');
  await screen.findByText('Venue saved');

  expect(await listVenues()).toMatchObject([{ address: '3 Dock Lane' }]);
});
