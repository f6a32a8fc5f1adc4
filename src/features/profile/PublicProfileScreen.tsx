import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, IconButton, QueryScreen } from '@/components/ui';
import { ModerationSheet } from '@/features/moderation/components/ModerationSheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Profile } from '@/types/api';
import { goBack } from '@/utils/navigation';

import { PerformerActions } from './components/PerformerActions';
import { PublicProfileContent } from './components/PublicProfileContent';
import { useProfile } from './hooks/useProfile';
import { useShareProfile } from './hooks/useShareProfile';

export function PublicProfileScreen({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const shareProfile = useShareProfile();
  const query = useProfile(userId);
  const menu = useDisclosure();
  const isOwnProfile = useCurrentUser().id === userId;

  function renderFooter(profile: Profile): ReactElement | null {
    if (isOwnProfile) {
      return (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('profile.edit')}
          onPress={() => router.navigate('/settings/profile')}
        />
      );
    }
    return profile.roles.includes('performer') ? <PerformerActions profile={profile} /> : null;
  }

  return (
    <QueryScreen
      query={query}
      goneTitle={t('profile.public.goneTitle')}
      goneMessage={t('profile.public.goneMessage')}
    >
      {(profile) => (
        <DetailScreen
          tint={profile.roles.includes('performer') ? 'info' : 'accent'}
          headerRight={
            <>
              <IconButton
                icon={Share}
                accessibilityLabel={t('profile.public.share')}
                onPress={() => shareProfile(profile)}
              />
              {!isOwnProfile && (
                <IconButton
                  icon={Ellipsis}
                  accessibilityLabel={t('profile.public.more')}
                  onPress={menu.open}
                />
              )}
            </>
          }
          footer={renderFooter(profile)}
        >
          <PublicProfileContent profile={profile} />
          <ModerationSheet
            isOpen={menu.isOpen}
            onClose={menu.close}
            user={profile.user}
            onBlocked={goBack}
          />
        </DetailScreen>
      )}
    </QueryScreen>
  );
}
