import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RadiusSlider } from '@/components/RadiusSlider';
import { TownPicker } from '@/components/TownPicker';
import { Card, Column, Text } from '@/components/ui';
import type { DistanceUnit } from '@/types/api';

import type { HomeAreaValues } from '../schemas';

interface HomeAreaFieldsProps {
  distanceUnit?: DistanceUnit;
  /** Only performers travel to jobs. */
  hasRadius: boolean;
}

export function HomeAreaFields({ distanceUnit, hasRadius }: HomeAreaFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<HomeAreaValues>();
  const town = useController({ control, name: 'town' });
  const radius = useController({ control, name: 'radiusKm' });

  return (
    <Column gap="xl">
      <TownPicker
        label={t('profile.fields.town')}
        value={town.field.value}
        onChange={town.field.onChange}
        error={town.fieldState.error?.message}
      />
      {hasRadius && (
        <Card gap="none">
          <RadiusSlider
            label={t('profile.fields.radius')}
            distanceUnit={distanceUnit}
            value={radius.field.value}
            onChange={radius.field.onChange}
          />
          <Text variant="caption">{t('profile.fields.radiusHint')}</Text>
        </Card>
      )}
    </Column>
  );
}
