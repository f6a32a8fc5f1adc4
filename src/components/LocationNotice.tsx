import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { LocationStatus } from '@/hooks/useDeviceLocation';
import { useDependencies } from '@/lib/dependencies';

export function LocationNotice({ status }: { status: LocationStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();

  if (status === 'unavailable') return <Notice variant="filled">{t('ui.town.unavailable')}</Notice>;
  if (status !== 'denied') return null;
  return (
    <Notice variant="filled" action={{ label: t('ui.openSettings'), onPress: openSettings }}>
      {t('ui.town.denied')}
    </Notice>
  );
}
