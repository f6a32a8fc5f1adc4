import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton, Notice } from '@/components/ui';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { hasErrorCode } from '@/lib/errors';
import type { Job } from '@/types/api';

import { DuplicateJobForm } from './DuplicateJobForm';
import { RecipientCard } from './RecipientCard';

interface RebookFormProps {
  title: string;
  sourceJob: Job;
  performerId: string;
}

export function RebookForm({ performerId, ...formProps }: RebookFormProps): ReactElement {
  const { t } = useTranslation();
  const { data: profile, error, isPending } = useProfile(performerId);
  const isUnavailable =
    hasErrorCode(error, 'not_found') ||
    (profile !== undefined && !profile.roles.includes('performer'));

  function renderHeader(): ReactElement | null {
    if (isUnavailable) return <Notice variant="filled">{t('posting.rebookUnavailable')}</Notice>;
    if (profile) return <RecipientCard profile={profile} />;
    return isPending ? <CardSkeleton count={1} /> : null;
  }

  return (
    <DuplicateJobForm
      {...formProps}
      performerId={isUnavailable ? undefined : performerId}
      header={renderHeader()}
    />
  );
}
