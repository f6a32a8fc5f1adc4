import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  flex?: boolean;
}

/** Headlines are already large, so they scale less than body text and keep words unbroken. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typography.title.fontSize) return 1.3;
  return fontSize >= typography.heading.fontSize ? 1.5 : MAX_FONT_SCALE;
}

export function Text({
  variant = 'body',
  color,
  align,
  flex,
  style,
  ...textProps
}: TextProps): ReactElement {
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[
        styles.text,
        variantStyle,
        color && { color: colors[color] },
        align && { textAlign: align },
        flex && styles.flex,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1, minWidth: 0 },
  flex: { flex: 1 },
});
