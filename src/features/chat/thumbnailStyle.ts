import type { ImageStyle } from 'expo-image';

import { colors } from '@/constants/theme';
import { clamp } from '@/utils/numbers';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** Reserves a photo's height before it loads, and crops extreme aspect ratios. */
export function getThumbnailStyle(width: number, height: number): ImageStyle {
  const aspectRatio = clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return { width: '100%', aspectRatio, backgroundColor: colors.surface };
}
