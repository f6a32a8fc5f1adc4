import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, SectionHeading } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { DeletionEffect, DeletionPreview } from '@/types/api';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { ForfeitNotice } from './ForfeitNotice';

function describeBookingEffect({
  job,
  role,
  feeMinor,
  cancellationSettlement,
}: DeletionEffect): string {
  const fee = formatMoney(feeMinor, job.currency);
  if (!cancellationSettlement) return t('settings.deletion.effects.started', { fee });
  if (role === 'performer') return t('settings.deletion.effects.performer', { fee });
  return t(`settings.deletion.effects.booker.${cancellationSettlement}`, { fee });
}

export function DeletionEffects({ preview }: { preview: DeletionPreview }): ReactElement {
  const { bookings, forfeitedPayouts } = preview;
  const activityCounts = (
    [
      ['openJobs', preview.openJobCount],
      ['applications', preview.activeApplicationCount],
      ['offers', preview.pendingOfferCount],
    ] as const
  ).filter(([, count]) => count > 0);

  return (
    <>
      <ForfeitNotice payouts={forfeitedPayouts} />
      {forfeitedPayouts.length > 0 && (
        <Button
          size="small"
          label={t('settings.deletion.addPayoutDetails')}
          onPress={() => router.navigate('/payments/payout-account')}
        />
      )}

      {bookings.length > 0 && <SectionHeading title={t('settings.deletion.bookings')} />}
      <RowGroup>
        {bookings.map((effect) => (
          <ListRow
            key={effect.bookingId}
            icon={CalendarX}
            label={joinDetails([effect.job.title, formatShortDate(effect.job.date)])}
            description={describeBookingEffect(effect)}
          />
        ))}
      </RowGroup>

      {activityCounts.length > 0 && <SectionHeading title={t('settings.deletion.activity')} />}
      <RowGroup>
        {activityCounts.map(([kind, count]) => (
          <ListRow key={kind} icon={CircleX} label={t(`settings.deletion.${kind}`, { count })} />
        ))}
      </RowGroup>

      <SectionHeading title={t('settings.account.data')} />
      <RowGroup>
        <ListRow icon={Eraser} label={t('settings.deletion.erased')} />
        <ListRow icon={ReceiptText} label={t('settings.deletion.retained')} />
      </RowGroup>
    </>
  );
}
