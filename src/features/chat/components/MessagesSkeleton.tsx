import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Skeleton } from '@/components/ui';
import { radii } from '@/constants/theme';

const BUBBLE_WIDTHS = ['70%', '55%', '45%', '65%'] as const;

export function MessagesSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Column
      accessible
      role="progressbar"
      accessibilityLabel={t('ui.loading')}
      justify="flex-end"
      flex
    >
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={60} radius={radii.card} />
        </Column>
      ))}
    </Column>
  );
}
