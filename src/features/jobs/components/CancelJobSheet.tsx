import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, RowGroup, type SheetControlProps } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage, hasErrorCode } from '@/lib/errors';
import type { Job, SettlementType } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { useCancelJob } from '../hooks/useCancelJob';
import { formatJobSubtitle } from '../jobLabels';

interface CancelJobSheetProps extends SheetControlProps {
  job: Job;
  performerName?: string;
}

function getOutcome(job: Job): SettlementType | 'offered' | 'open' {
  if (job.status === 'booked' && job.cancellationSettlement) return job.cancellationSettlement;
  return job.status === 'offered' ? 'offered' : 'open';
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
  const name = performerName ?? t('jobs.cancel.unnamedPerformer');
  const isSettlementChanged = hasErrorCode(error, 'settlement_changed');

  // A refetch must not turn a refund into a payment as the booker presses the button. An open sheet
  // changes its outcome only after the server has refused the one that was shown.
  const [outcome, setOutcome] = useState(getOutcome(job));
  if ((!isOpen || isSettlementChanged) && outcome !== getOutcome(job)) setOutcome(getOutcome(job));
  const settlement = outcome === 'refund' || outcome === 'release' ? outcome : undefined;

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
      error={isSettlementChanged ? getErrorMessage(error) : null}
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
