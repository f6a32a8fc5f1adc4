import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditJobForm } from './components/EditJobForm';
import { JobActionScreen } from './components/JobActionScreen';

export function EditJobScreen({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <JobActionScreen
      jobId={jobId}
      title={t('posting.editTitle')}
      actions={['edit', 'edit_notes']}
      refusalTitle={t('posting.closedTitle')}
      refusalMessage={t('posting.closedMessage')}
    >
      {(job) => <EditJobForm job={job} />}
    </JobActionScreen>
  );
}
