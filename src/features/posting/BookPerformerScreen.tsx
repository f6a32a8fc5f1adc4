import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useProfile } from '@/features/profile/hooks/useProfile';
import type { Profile } from '@/types/api';

import { JobFields } from './components/JobFields';
import { JobFormScreen } from './components/JobFormScreen';
import { RecipientCard } from './components/RecipientCard';
import { usePostJobForm } from './hooks/usePostJobForm';
import { EMPTY_JOB } from './jobValues';

function BookPerformerForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { id: performerId, actKinds } = profile.user;
  const jobForm = usePostJobForm({
    values: { ...EMPTY_JOB, actKind: actKinds[0] ?? null },
    performerId,
  });

  return (
    <JobFormScreen
      title={t('posting.postTitle')}
      submitLabel={t('posting.publishAndOffer')}
      jobForm={jobForm}
    >
      <RecipientCard profile={profile} />
      <JobFields />
    </JobFormScreen>
  );
}

/** Posts a new job, and then opens its offer to `performerId`. */
export function BookPerformerScreen({ performerId }: { performerId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryScreen
      query={useProfile(performerId)}
      title={t('posting.postTitle')}
      navigationIcon="close"
      goneTitle={t('profile.public.goneTitle')}
      goneMessage={t('profile.public.goneMessage')}
    >
      {(profile) => <BookPerformerForm profile={profile} />}
    </QueryScreen>
  );
}
