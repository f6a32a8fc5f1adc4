import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { PushPermissionNotice } from '@/features/notifications/components/PushPermissionNotice';
import type { Offer } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { getFirstName } from '@/utils/text';

import { getOfferStage } from '../offerStage';
import { OfferDetails } from './OfferDetails';
import { OfferLayout, type OfferViewProps } from './OfferLayout';
import { OfferQueueProgress } from './OfferQueueProgress';
import { SentOfferActions } from './SentOfferActions';

/** The hold of a closed offer is refunded, unless it passes to a queued performer. */
function isRefundPending({ status, paymentStatus, queue = [] }: Offer): boolean {
  const statuses = [status, ...queue.map((entry) => entry.status)];
  const isHoldInUse = statuses.some((value) => ['waiting', 'pending', 'accepted'].includes(value));
  return paymentStatus === 'held' && !isHoldInUse;
}

/** The offer as its booker sees it. */
export function SentOffer({ offer, onRefresh }: OfferViewProps): ReactElement {
  const { t } = useTranslation();
  const stage = getOfferStage(offer, 'booker');
  const name = getFirstName(offer.performer.displayName);
  const fee = formatMoney(offer.feeMinor, offer.currency);

  return (
    <OfferLayout
      offer={offer}
      onRefresh={onRefresh}
      viewerRole="booker"
      footer={<SentOfferActions offer={offer} />}
    >
      {stage === 'payment_pending' && (
        <Notice variant="filled" icon={Clock}>
          {t('offers.booker.paymentPending', { name })}
        </Notice>
      )}
      {isRefundPending(offer) && (
        <Notice variant="filled" tone="neutral" icon={Undo2}>
          {t('offers.booker.refundPending', { fee })}
        </Notice>
      )}
      {offer.paymentStatus === 'refunded' && (
        <Notice variant="filled" tone="success" icon={Undo2}>
          {t('offers.booker.refunded', { fee })}
        </Notice>
      )}
      {offer.queue && (
        <OfferQueueProgress queue={offer.queue} isRunning={offer.status === 'pending'} />
      )}
      <OfferDetails offer={offer} />
      {stage === 'paid' && <PushPermissionNotice />}
    </OfferLayout>
  );
}
