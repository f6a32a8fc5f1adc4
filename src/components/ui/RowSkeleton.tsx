import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';

import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 6;

export function RowSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" accessibilityLabel={t('ui.loading')} gap="xxl">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index}>
          <Skeleton width={40} height={40} radius={radii.input} />
          <Column gap="sm" flex>
            <Skeleton width="70%" height={16} />
            <Skeleton width="50%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
