import CirclePlay from 'lucide-react-native/icons/circle-play';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActKindTile } from '@/components/ActKindTile';
import {
  Avatar,
  Badge,
  Column,
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
  Text,
} from '@/components/ui';
import type { Profile } from '@/types/api';
import { filterSkills, getActKindLabel, getSkillLabel } from '@/utils/acts';
import { formatMonth, toLocalMonth } from '@/utils/dates';
import { openExternalUrl } from '@/utils/openExternalUrl';
import { splitUrl } from '@/utils/urls';

import { ProfileFacts } from './ProfileFacts';

export function PublicProfileContent({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { user, roles, bio, recordingUrls } = profile;

  return (
    <>
      <Column align="center" gap="sm">
        <Avatar user={user} size={96} />
        <Column gap="none" style={{ alignSelf: 'stretch' }}>
          <Text variant="title" role="heading" align="center">
            {user.displayName}
          </Text>
          <Text color="secondary" align="center">
            {user.homeTown}
          </Text>
        </Column>
        <Row gap="sm" justify="center" wrap>
          {roles.map((role) => (
            <Badge
              key={role}
              label={t(`profile.roles.${role}`)}
              tone={role === 'performer' ? 'info' : 'warning'}
            />
          ))}
          {profile.isFavorite && (
            <Badge label={t('profile.public.favorite')} tone="accent" icon={Heart} />
          )}
        </Row>
      </Column>
      <ProfileFacts user={user} />
      {bio !== '' && (
        <>
          <SectionHeading title={t('profile.public.about')} />
          <Text color="secondary">{bio}</Text>
        </>
      )}
      {roles.includes('performer') && (
        <>
          <SectionHeading title={t('profile.public.acts')} />
          {user.actKinds.map((actKind) => (
            <ListRow
              key={actKind}
              leading={<ActKindTile actKind={actKind} />}
              label={getActKindLabel(actKind)}
              description={filterSkills(user.skills, [actKind]).map(getSkillLabel).join(', ')}
            />
          ))}
        </>
      )}
      {recordingUrls.length > 0 && <SectionHeading title={t('profile.recordings.title')} />}
      <RowGroup>
        {recordingUrls.map((url, index) => {
          const { host, path } = splitUrl(url);
          return (
            <ListRow
              key={index}
              icon={CirclePlay}
              label={host}
              description={path}
              onPress={() => openExternalUrl(url)}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {t('profile.public.memberSince', {
          month: formatMonth(toLocalMonth(profile.createdAt)),
        })}
      </Text>
    </>
  );
}
