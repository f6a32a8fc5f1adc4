import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPerformer } from '@test/fixtures';
import { pressButton, renderApp } from '@test/jest';

beforeEach(async () => {
  await renderApp({ account: await createPerformer(), path: '/settings/delete-account' });
  await pressButton('Delete my account');
  await screen.findByText('Delete your account?');
});

test("Android's Back closes an open sheet and stays on its screen", async () => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  await waitFor(() => expect(screen.queryAllByText('Delete your account?').length).toBe(0));
  expect(screen.getByText('Before you go')).toBeOnTheScreen();
});

test('an open sheet hides its screen from TalkBack', () => {
  let ancestor = screen.getByText('Before you go', { includeHiddenElements: true });
  while (ancestor && ancestor.props.importantForAccessibility !== 'no-hide-descendants') {
    ancestor = ancestor.parent;
  }

  expect(ancestor).not.toBeNull();
});
