import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Column, IconButton, Pressable, Row, Text } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { User } from '@/types/api';
import { formatActs } from '@/utils/acts';
import { joinDetails } from '@/utils/text';

export function ProfileSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  return (
    <Row>
      <Column flex>
        <Pressable
          accessibilityLabel={t('profile.viewPublic', { name: user.displayName })}
          onPress={() => router.navigate(`/users/${user.id}`)}
        >
          <Row>
            <Avatar user={user} size={isCompact ? 52 : 72} />
            <Column gap="none" flex>
              <Row gap="sm" wrap style={{ rowGap: 0 }}>
                <Text variant="heading" numberOfLines={2}>
                  {user.displayName}
                </Text>
                {user.plan === 'pro' && <Badge label={t('profile.plans.pro')} tone="accent" />}
              </Row>
              <Text variant="caption" numberOfLines={2}>
                {joinDetails([formatActs(user), user.homeTown])}
              </Text>
            </Column>
          </Row>
        </Pressable>
      </Column>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('profile.edit')}
        onPress={() => router.navigate('/settings/profile')}
      />
    </Row>
  );
}
