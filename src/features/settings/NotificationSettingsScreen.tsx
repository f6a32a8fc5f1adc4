import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, Overline, RowGroup, SwitchRow, Text } from '@/components/ui';
import { PushPermissionNotice } from '@/features/notifications/components/PushPermissionNotice';
import { pushCategoryValues } from '@/types/api';
import { toggleItem } from '@/utils/arrays';

import { usePreferences } from './hooks/usePreferences';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ disabledPushCategories }, savePreferences] = usePreferences();

  return (
    <DetailScreen title={t('settings.notifications.title')}>
      <PushPermissionNotice />
      <Overline>{t('settings.notifications.overline')}</Overline>
      <RowGroup gap="sm">
        {pushCategoryValues.map((category) => (
          <SwitchRow
            key={category}
            label={t(`settings.notifications.categories.${category}.label`)}
            description={t(`settings.notifications.categories.${category}.description`)}
            value={!disabledPushCategories.includes(category)}
            onValueChange={() =>
              savePreferences({
                disabledPushCategories: toggleItem(disabledPushCategories, category),
              })
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption">{t('settings.notifications.hint')}</Text>
    </DetailScreen>
  );
}
