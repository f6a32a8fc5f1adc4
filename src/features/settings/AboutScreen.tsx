import Constants from 'expo-constants';
import Globe from 'lucide-react-native/icons/globe';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, ListRow, RowGroup, SectionHeading, Text } from '@/components/ui';
import { Wordmark } from '@/components/Wordmark';
import { openExternalUrl } from '@/utils/openExternalUrl';

const GEONAMES_URL = 'https://www.geonames.org';
const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <DetailScreen title={t('settings.about.title')} tint="accent">
      <Wordmark variant="display" />
      <Text variant="lead" color="secondary">
        {t('settings.about.description')}
      </Text>
      <Text variant="overline">
        {t('settings.about.version', { version: Constants.expoConfig?.version })}
      </Text>
      <SectionHeading title={t('settings.about.townData')} />
      <Text color="secondary">{t('settings.about.townCredit')}</Text>
      <RowGroup>
        <ListRow
          icon={Globe}
          label={t('settings.about.geoNames')}
          onPress={() => openExternalUrl(GEONAMES_URL)}
        />
        <ListRow
          icon={Scale}
          label={t('settings.about.licence')}
          onPress={() => openExternalUrl(LICENSE_URL)}
        />
      </RowGroup>
    </DetailScreen>
  );
}
