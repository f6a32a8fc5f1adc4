import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, RowGroup, type SheetControlProps } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage, hasErrorCode } from '@/lib/errors';
import type { Job } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { useCancelJob } from '../hooks/useCancelJob';
import { formatJobSubtitle } from '../jobLabels';

interface CancelJobSheetProps extends SheetControlProps {
  job: Job;
  performerName?: string;
}

export function CancelJobSheet({
  job,
  performerName,
  isOpen,
  onClose,
}: CancelJobSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { mutate, reset, isPending, error } = useCancelJob(job.id, onClose);
  const settlement = job.status === 'booked' ? job.cancellationSettlement : undefined;
  const name = performerName ?? t('jobs.cancel.unnamedPerformer');
  const outcome = settlement ?? (job.status === 'offered' ? 'offered' : 'open');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => {
        reset();
        onClose();
      }}
      title={t('jobs.cancel.title')}
      subtitle={formatJobSubtitle(job, now)}
      message={t(`jobs.cancel.outcomes.${outcome}`, { name })}
      confirmLabel={t(
        settlement === 'release' ? 'jobs.cancel.confirmAndPay' : 'jobs.cancel.confirm',
      )}
      cancelLabel={t('jobs.cancel.keep')}
      onConfirm={() => mutate({ expectedSettlement: settlement })}
      isDestructive
      isBusy={isPending}
      error={hasErrorCode(error, 'settlement_changed') ? getErrorMessage(error) : null}
    >
      {settlement && job.bookingFeeMinor !== undefined && (
        <RowGroup>
          <ListRow
            icon={settlement === 'refund' ? Undo2 : Wallet}
            label={t(`jobs.cancel.settlements.${settlement}`, { name })}
            value={formatMoney(job.bookingFeeMinor, job.currency)}
          />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
