import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';

import type { Tone } from '@/constants/theme';
import { t } from '@/lib/i18n';
import type { Payment, PaymentStatus } from '@/types/api';
import { formatDate, formatDayMonth, toLocalDate } from '@/utils/dates';

type PaymentState = Pick<Payment, 'status' | 'settlementType' | 'disputed'>;
type DisplayStatus = PaymentStatus | 'disputed' | 'refunding';

interface PaymentBadge {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

const statusTones: Record<DisplayStatus, Tone> = {
  pending: 'warning',
  held: 'success',
  released: 'success',
  refunded: 'neutral',
  failed: 'danger',
  disputed: 'warning',
  refunding: 'neutral',
};

function getDisplayStatus({ status, settlementType, disputed }: PaymentState): DisplayStatus {
  if (status !== 'held') return status;
  if (settlementType === 'refund') return 'refunding';
  return disputed ? 'disputed' : 'held';
}

function describeHeldPayment({
  direction,
  payoutDate,
  awaitingPayoutAccount,
  settlementType,
}: Payment): string {
  if (awaitingPayoutAccount) return t(`payments.summaries.awaitingPayoutAccount.${direction}`);
  if (settlementType === 'release') return t('payments.summaries.releasing');
  if (payoutDate) return t('payments.summaries.payoutDate', { date: formatDate(payoutDate) });
  return t('payments.summaries.awaitingReply');
}

export function getPaymentBadge(payment: PaymentState): PaymentBadge {
  const status = getDisplayStatus(payment);
  return {
    label: t(`payments.statuses.${status}`),
    tone: statusTones[status],
    icon: status === 'released' ? Check : undefined,
  };
}

/** Returns one line that says where the money is, or when it moved. */
export function describePayment(payment: Payment): string {
  const status = getDisplayStatus(payment);
  const settlementDate = toLocalDate(payment.settledAt ?? payment.createdAt);

  switch (status) {
    case 'held':
      return describeHeldPayment(payment);
    case 'released':
      return formatDate(settlementDate);
    case 'refunded':
    case 'refunding':
      return t(`payments.summaries.${status}.${payment.direction}`, {
        date: formatDayMonth(settlementDate),
      });
    case 'failed':
      return payment.failureReason ?? t('payments.summaries.failed');
    case 'pending':
    case 'disputed':
      return t(`payments.summaries.${status}`);
  }
}

export function needsPayoutAccount(payment: Payment): boolean {
  return payment.direction === 'earned' && payment.awaitingPayoutAccount;
}
