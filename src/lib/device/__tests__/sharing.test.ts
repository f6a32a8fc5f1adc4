import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareFile, shareText } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the latest contents of a file that was exported before', async () => {
  const file = { name: 'payments.csv', mimeType: 'text/csv' };
  await shareFile({ ...file, contents: 'first export' });

  await shareFile({ ...file, contents: 'second' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
  expect(options).toEqual({ mimeType: 'text/csv' });
});

test('passes text to the share sheet as `message`, the only field that Android shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('Cover needed');

  expect(share).toHaveBeenCalledWith({ message: 'Cover needed' });
});
