import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';

import { Column } from './Column';
import { Skeleton } from './Skeleton';

export function DetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" accessibilityLabel={t('ui.loading')}>
      <Skeleton width={120} height={22} radius={radii.full} />
      <Skeleton width="85%" height={34} />
      <Skeleton width="45%" height={18} />
      <Skeleton height={80} radius={radii.card} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
    </Column>
  );
}
