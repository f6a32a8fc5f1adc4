import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui';
import { sharedStyles } from '@/components/ui/sharedStyles';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={[sharedStyles.screen, sharedStyles.screenContent]}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('navigation.crashTitle')}
        message={t('navigation.crashMessage')}
        action={{ label: t('ui.retry'), onPress: retry }}
      />
    </SafeAreaView>
  );
}
