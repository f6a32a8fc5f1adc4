import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateJobForm } from './components/DuplicateJobForm';
import { JobActionScreen } from './components/JobActionScreen';
import { RebookForm } from './components/RebookForm';

interface DuplicateJobScreenProps {
  sourceJobId: string;
  /** The performer to book again. */
  performerId?: string;
}

export function DuplicateJobScreen({
  sourceJobId,
  performerId,
}: DuplicateJobScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(performerId ? 'posting.rebookTitle' : 'posting.duplicateTitle');
  return (
    <JobActionScreen
      jobId={sourceJobId}
      title={title}
      actions={['duplicate']}
      refusalTitle={t('posting.notOwnTitle')}
      refusalMessage={t('posting.notOwnMessage')}
    >
      {(job) =>
        performerId ? (
          <RebookForm title={title} sourceJob={job} performerId={performerId} />
        ) : (
          <DuplicateJobForm title={title} sourceJob={job} />
        )
      }
    </JobActionScreen>
  );
}
