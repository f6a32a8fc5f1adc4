import { useWindowDimensions } from 'react-native';

/** Text follows the system's size up to this multiple. */
export const MAX_FONT_SCALE = 2;

/** Above this scale, text that shares a row breaks in the middle of words. */
export const MAX_ROW_FONT_SCALE = 1.3;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() > MAX_ROW_FONT_SCALE;
}
