import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFields } from './components/JobFields';
import { JobFormScreen } from './components/JobFormScreen';
import { usePostJobForm } from './hooks/usePostJobForm';
import { EMPTY_JOB } from './jobValues';

export function PostJobScreen(): ReactElement {
  const { t } = useTranslation();
  const jobForm = usePostJobForm({ values: EMPTY_JOB });
  return (
    <JobFormScreen
      title={t('posting.postTitle')}
      submitLabel={t('posting.publish')}
      jobForm={jobForm}
    >
      <JobFields />
    </JobFormScreen>
  );
}
