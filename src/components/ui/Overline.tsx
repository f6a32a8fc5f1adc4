import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

interface OverlineProps {
  children: ReactNode;
  color?: ColorName;
}

export function Overline({ children, color }: OverlineProps): ReactElement {
  return (
    <Text variant="overline" color={color} role="heading">
      {children}
    </Text>
  );
}
