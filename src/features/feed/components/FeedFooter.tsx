import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Text } from '@/components/ui';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { updateFeedFilters } from '@/stores/feedStore';

import { getWiderRadiusKm } from '../feedFilters';

export function FeedFooter({ radiusKm }: { radiusKm: number }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const widerRadiusKm = getWiderRadiusKm(radiusKm);

  return (
    <Column gap="none" align="center">
      <Text variant="caption" align="center">
        {t('feed.endOfList', { distance: formatDistance(radiusKm) })}
      </Text>
      {widerRadiusKm !== undefined && (
        <Button
          variant="link"
          label={t('feed.widenRadius')}
          onPress={() => updateFeedFilters({ radiusKm: widerRadiusKm })}
        />
      )}
    </Column>
  );
}
