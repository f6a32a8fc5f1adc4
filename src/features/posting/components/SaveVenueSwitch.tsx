import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useCanSaveVenue } from '@/features/venues/hooks/useVenues';
import { openUpgradePrompt } from '@/stores/upgradeStore';

import type { JobFormValues } from '../jobSchema';

export function SaveVenueSwitch(): ReactElement {
  const { t } = useTranslation();
  const canSaveVenue = useCanSaveVenue();
  const { value, onChange } = useController<JobFormValues, 'saveVenue'>({
    name: 'saveVenue',
  }).field;

  function handleChange(shouldSave: boolean): void {
    if (shouldSave && !canSaveVenue) {
      openUpgradePrompt('saved_venues', () => onChange(true));
    } else {
      onChange(shouldSave);
    }
  }

  return (
    <SwitchRow
      label={t('posting.saveVenue')}
      description={t(canSaveVenue ? 'posting.saveVenueHint' : 'posting.saveVenueLimit')}
      value={value ?? canSaveVenue}
      onValueChange={handleChange}
    />
  );
}
