import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, DiscardSheet, Notice } from '@/components/ui';
import type { Venue } from '@/types/api';
import { goBack } from '@/utils/navigation';

import { DeleteVenueButton } from './components/DeleteVenueButton';
import { VenueAddressFields } from './components/VenueAddressFields';
import { VenueNoteFields } from './components/VenueNoteFields';
import { useVenueForm } from './hooks/useVenueForm';

export function VenueFormScreen({ venue }: { venue?: Venue }): ReactElement {
  const { t } = useTranslation();
  const { form, guard, submit, isSubmitting } = useVenueForm(venue);

  return (
    <DetailScreen
      title={t(venue ? 'venues.editTitle' : 'venues.newTitle')}
      headerRight={
        venue && <DeleteVenueButton venue={venue} onDeleted={() => guard.leave(goBack)} />
      }
      footer={<Button label={t('venues.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      <FormProvider {...form}>
        <VenueAddressFields />
        <VenueNoteFields />
      </FormProvider>
      {venue && <Notice tone="neutral">{t('venues.editNotice')}</Notice>}
      <DiscardSheet guard={guard} />
    </DetailScreen>
  );
}
