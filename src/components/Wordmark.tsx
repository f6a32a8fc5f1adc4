import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

export function Wordmark({ variant }: { variant: 'wordmark' | 'display' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant={variant}>
      {t('ui.appName')}
      <Text variant={variant} color="accent">
        .
      </Text>
    </Text>
  );
}
