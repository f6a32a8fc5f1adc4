import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActKindTile } from '@/components/ActKindTile';
import { Button, FormTextField, Sheet, type SheetControlProps } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Job } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { getFirstName, joinDetails } from '@/utils/text';
import { formatJobSchedule } from '@/utils/times';

import { ConflictNotice } from './ConflictNotice';
import { useApplicationForm } from '../hooks/useApplicationForm';

export function ApplySheet({
  job,
  isOpen,
  onClose,
}: SheetControlProps & { job: Job }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { form, submit, isSubmitting } = useApplicationForm(job.id, onClose);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      leading={<ActKindTile actKind={job.actKind} skill={job.skill} />}
      title={t('jobs.apply.title')}
      subtitle={joinDetails([formatJobSchedule(job, now), formatMoney(job.feeMinor, job.currency)])}
      footer={<Button label={t('jobs.apply.submit')} isBusy={isSubmitting} onPress={submit} />}
    >
      <ConflictNotice job={job} />
      <FormTextField
        control={form.control}
        name="message"
        label={t('jobs.apply.messageLabel', { name: getFirstName(job.booker.displayName) })}
        placeholder={t('jobs.apply.messagePlaceholder')}
        hint={t('jobs.apply.hint')}
        multiline
      />
    </Sheet>
  );
}
