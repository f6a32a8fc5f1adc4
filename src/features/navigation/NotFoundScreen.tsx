import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <DetailScreen>
      <EmptyState
        icon={SearchX}
        title={t('navigation.notFoundTitle')}
        message={t('navigation.notFoundMessage')}
        action={{ label: t('navigation.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </DetailScreen>
  );
}
