import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServerConfig } from '@/hooks/useServerConfig';

export function PhoneOptionButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!useServerConfig()?.sms) return null;

  return (
    <Button
      variant="secondary"
      size="small"
      icon={Smartphone}
      label={t('auth.usePhone')}
      onPress={() => router.navigate('/phone')}
    />
  );
}
