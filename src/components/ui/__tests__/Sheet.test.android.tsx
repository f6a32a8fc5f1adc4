import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPerformer } from '@test/fixtures';
import { pressButton, renderApp } from '@test/jest';

test("Android's Back closes an open sheet and stays on its screen", async () => {
  await renderApp({ account: await createPerformer(), path: '/settings/delete-account' });
  await pressButton('Delete my account');
  await screen.findByText('Delete your account?');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  await waitFor(() => expect(screen.queryAllByText('Delete your account?').length).toBe(0));
  expect(screen.getByText('Before you go')).toBeOnTheScreen();
});
