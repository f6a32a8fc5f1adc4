import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ReceivedOffer } from './components/ReceivedOffer';
import { SentOffer } from './components/SentOffer';
import { useOffer } from './hooks/useOffer';

export function OfferScreen({ offerId }: { offerId: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useOffer(offerId);

  return (
    <QueryScreen query={query} title={t('offers.title')} goneTitle={t('offers.goneTitle')}>
      {(offer) =>
        offer.performerId === user.id ? (
          <ReceivedOffer offer={offer} onRefresh={query.refetch} />
        ) : (
          <SentOffer offer={offer} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
