import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, sizes, tones, type ColorName, type Tone } from '@/constants/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName | Tone;
  isFilled?: boolean;
}

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'secondary',
  isFilled,
}: IconProps): ReactElement {
  const colorValue = color === 'neutral' ? tones.neutral.color : colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
