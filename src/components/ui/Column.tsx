import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/constants/theme';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      style={[
        {
          rowGap: spacing[gap],
          columnGap: spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        flex && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}
