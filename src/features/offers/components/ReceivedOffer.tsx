import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '@/components/ui';
import { JobBriefing } from '@/features/jobs/components/JobBriefing';
import { getFirstName } from '@/utils/text';

import { BookingConfirmation } from './BookingConfirmation';
import { OfferDetails } from './OfferDetails';
import { OfferLayout, type OfferViewProps } from './OfferLayout';
import { ReceivedOfferActions } from './ReceivedOfferActions';
import { useOfferAction } from '../hooks/useOfferAction';

/** The offer as its performer sees it. */
export function ReceivedOffer({ offer, onRefresh }: OfferViewProps): ReactElement {
  const { t } = useTranslation();
  const acceptance = useOfferAction('accept');
  const { job } = offer;
  const name = getFirstName(job.booker.displayName);
  const isPending = offer.status === 'pending';

  if (acceptance.data) return <BookingConfirmation offer={acceptance.data} />;

  return (
    <OfferLayout
      offer={offer}
      onRefresh={onRefresh}
      viewerRole="performer"
      footer={
        <ReceivedOfferActions
          offer={offer}
          isAccepting={acceptance.isPending}
          onAccept={() => acceptance.mutate(offer.id)}
        />
      }
    >
      {isPending && job.scheduleConflict && (
        <Notice variant="filled">{t(`offers.performer.conflicts.${job.scheduleConflict}`)}</Notice>
      )}
      {offer.status === 'expired' && job.status === 'open' && (
        <Notice variant="filled" tone="info">
          {t('offers.performer.jobStillOpen', { name })}
        </Notice>
      )}
      {job.status === 'cancelled' && (
        <Notice variant="filled" tone="neutral">
          {t('offers.performer.jobCancelled')}
        </Notice>
      )}
      <OfferDetails offer={offer} distanceKm={job.distanceKm} />
      {isPending && (
        <>
          <Text variant="caption">
            {t(`offers.terms.cancellation.${job.cancellationSettlement}`, { name })}
          </Text>
          <JobBriefing job={job} />
        </>
      )}
    </OfferLayout>
  );
}
