import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { TextFile } from './types';

export async function shareFile({ name, mimeType, contents }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
