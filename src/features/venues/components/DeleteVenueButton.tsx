import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Venue } from '@/types/api';

import { useDeleteVenue } from '../hooks/useVenues';

interface DeleteVenueButtonProps {
  venue: Venue;
  onDeleted: () => void;
}

export function DeleteVenueButton({ venue, onDeleted }: DeleteVenueButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmSheet = useDisclosure();
  const deleteVenue = useDeleteVenue(onDeleted);

  return (
    <>
      <IconButton
        icon={Trash2}
        accessibilityLabel={t('venues.delete')}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t('venues.deleteTitle', { name: venue.name })}
        message={t('venues.deleteMessage')}
        confirmLabel={t('venues.delete')}
        cancelLabel={t('venues.keep')}
        onConfirm={() => deleteVenue.mutate(venue.id)}
        isBusy={deleteVenue.isPending}
        isDestructive
      />
    </>
  );
}
