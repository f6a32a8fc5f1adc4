import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';

import { Card } from './Card';
import { Column } from './Column';
import { Divider } from './Divider';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

export function CardSkeleton({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" accessibilityLabel={t('ui.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={40} height={40} radius={radii.input} />
            <Column gap="sm" flex>
              <Skeleton width="75%" height={18} />
              <Skeleton width="50%" height={12} />
            </Column>
          </Row>
          <Divider />
          <Row justify="space-between">
            <Skeleton width="40%" height={16} />
            <Skeleton width={52} height={22} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
