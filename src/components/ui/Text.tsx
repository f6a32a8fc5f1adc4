import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  flex?: boolean;
}

/** Headlines are already large, so they scale less than body text and keep words unbroken. */
const HEADLINE_MIN_FONT_SIZE = 30;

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
      maxFontSizeMultiplier={variantStyle.fontSize >= HEADLINE_MIN_FONT_SIZE ? 1.3 : 2}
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
