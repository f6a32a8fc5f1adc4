import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Pressable, Text } from '@/components/ui';
import { colors, spacing, tones } from '@/constants/theme';
import type { Notification } from '@/types/api';
import { formatAge } from '@/utils/durations';
import { joinDetails } from '@/utils/text';

import { getNotificationVisual } from '../notificationVisuals';

interface NotificationRowProps {
  notification: Notification;
  now: Date;
  onPress: () => void;
}

const UNREAD_BAR_WIDTH = 3;

export function NotificationRow({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, text, detail, read, createdAt } = notification;
  const age = formatAge(createdAt, now);

  return (
    <Pressable
      accessibilityLabel={joinDetails([!read && t('notifications.unread'), text, detail, age])}
      onPress={onPress}
      style={[styles.row, !read && styles.unread]}
    >
      <IconTile {...getNotificationVisual(type)} />
      <Column gap="none" flex>
        <Text variant="bodyStrong">{text}</Text>
        {detail ? (
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="overline">{age}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md + spacing.xxs,
  },
  unread: {
    paddingLeft: spacing.xl - UNREAD_BAR_WIDTH,
    borderLeftWidth: UNREAD_BAR_WIDTH,
    borderColor: colors.accent,
    backgroundColor: tones.accent.wash,
  },
});
