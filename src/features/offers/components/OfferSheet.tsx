import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  FieldError,
  FormChipSelect,
  FormMoneyField,
  Notice,
  Sheet,
} from '@/components/ui';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useNow } from '@/hooks/useNow';
import { useServerConfig } from '@/hooks/useServerConfig';
import type { Job, UserSummary } from '@/types/api';
import { MINUTE_MS } from '@/utils/durations';
import { formatMoney, parseMoney } from '@/utils/money';
import { getFirstName, joinDetails } from '@/utils/text';
import { formatInstantTime, formatJobSchedule } from '@/utils/times';

import { useOfferForm } from '../hooks/useOfferForm';
import { EXPIRY_MINUTE_OPTIONS } from '../offerSchema';
import { HoldSummary } from './HoldSummary';
import { OfferQueuePicker } from './OfferQueuePicker';

interface OfferSheetProps {
  job: Job;
  recipient: UserSummary;
  /** The performers who may be queued behind `recipient`. */
  queueCandidates: readonly UserSummary[];
  onClose: () => void;
}

/** Open while mounted. Each mount creates at most one offer. */
export function OfferSheet({
  job,
  recipient,
  queueCandidates,
  onClose,
}: OfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isPaymentUnavailable = useServerConfig()?.payments === false;
  const { control, submit, isSubmitting, errorMessage } = useOfferForm(
    job,
    recipient.id,
    (offerId) => {
      onClose();
      router.navigate(`/offers/${offerId}`);
    },
  );
  const [feeText, expiresInMinutes] = useWatch({ control, name: ['feeMinor', 'expiresInMinutes'] });
  const { field: queue } = useController({ control, name: 'queuedPerformerIds' });

  const name = getFirstName(recipient.displayName);
  const hasQueue = queue.value.length > 0;
  const feeMinor = parseMoney(feeText, job.currency);
  const fee = feeMinor ? formatMoney(feeMinor, job.currency) : null;
  const expiresAtStart = now.getTime() + expiresInMinutes * MINUTE_MS > Date.parse(job.startsAt);
  // In a short window, a pinned warning would leave no room for the fee above the keyboard.
  const isShortWindow = useIsShortWindow();
  const lateWarning = !isPaymentUnavailable && job.cancellationSettlement === 'release' && (
    <Notice>
      {t('offers.sheet.lateWarning', { name: hasQueue ? t('offers.sheet.anyRecipient') : name })}
    </Notice>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('offers.sheet.title', { name })}
      subtitle={joinDetails([formatJobSchedule(job, now), job.venueSnapshot.name])}
      leading={<Avatar user={recipient} />}
      footer={
        <>
          {isPaymentUnavailable && <Notice>{t('offers.sheet.noProvider', { name })}</Notice>}
          {!isShortWindow && lateWarning}
          <FieldError message={errorMessage} />
          <Button
            label={fee ? t('offers.sheet.submit', { fee }) : t('offers.sheet.submitWithoutFee')}
            disabled={isPaymentUnavailable}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormMoneyField
        control={control}
        name="feeMinor"
        label={t('offers.sheet.fee')}
        currency={job.currency}
        returnKeyType="done"
      />
      {isShortWindow && lateWarning}
      <FormChipSelect
        control={control}
        name="expiresInMinutes"
        layout="scroll"
        label={t('offers.sheet.replyTime')}
        hint={
          expiresAtStart
            ? t('offers.sheet.endsAtStart', { time: formatInstantTime(job.startsAt) })
            : undefined
        }
        options={EXPIRY_MINUTE_OPTIONS.map((value) => ({
          value,
          label: t(`offers.sheet.replyTimes.minutes${value}`),
        }))}
      />
      {queueCandidates.length > 0 && (
        <OfferQueuePicker
          recipientName={name}
          candidates={queueCandidates}
          queuedIds={queue.value}
          onChange={queue.onChange}
        />
      )}
      <HoldSummary fee={fee} payeeName={hasQueue ? null : name} payoutDate={job.payoutDate} />
    </Sheet>
  );
}
