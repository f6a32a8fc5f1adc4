import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, IconButton } from '@/components/ui';
import type { Offer, Role } from '@/types/api';

import { getOfferStage, offerStageVisuals } from '../offerStage';
import { OfferCountdown } from './OfferCountdown';
import { OfferHeader } from './OfferHeader';

export interface OfferViewProps {
  offer: Offer;
  onRefresh: () => unknown;
}

interface OfferLayoutProps extends OfferViewProps {
  viewerRole: Role;
  footer: ReactNode;
  children: ReactNode;
}

export function OfferLayout({
  offer,
  onRefresh,
  viewerRole,
  footer,
  children,
}: OfferLayoutProps): ReactElement {
  const { t } = useTranslation();
  const stage = getOfferStage(offer, viewerRole);
  const counterparty = viewerRole === 'booker' ? offer.performer : offer.job.booker;

  return (
    <DetailScreen
      title={t('offers.title')}
      tint={offerStageVisuals[stage].tone}
      onRefresh={onRefresh}
      footer={footer}
      headerRight={
        <IconButton
          icon={MessageCircle}
          accessibilityLabel={t('offers.message', { name: counterparty.displayName })}
          onPress={() => router.navigate(`/threads/${offer.threadId}`)}
        />
      }
    >
      <OfferHeader
        offer={offer}
        stage={stage}
        viewerRole={viewerRole}
        counterparty={counterparty}
      />
      {offer.status === 'pending' && <OfferCountdown offer={offer} viewerRole={viewerRole} />}
      {children}
    </DetailScreen>
  );
}
