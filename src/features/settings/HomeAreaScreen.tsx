import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button, DetailScreen, DiscardSheet, Field, SegmentedControl, Text } from '@/components/ui';
import { HomeAreaFields } from '@/features/profile/components/HomeAreaFields';
import { homeAreaSchema } from '@/features/profile/schemas';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { distanceUnitValues, type DistanceUnit } from '@/types/api';

import { useSettingsForm } from './hooks/useSettingsForm';

const schema = homeAreaSchema.and(z.object({ distanceUnit: z.custom<DistanceUnit>() }));

export function HomeAreaScreen(): ReactElement {
  const { t } = useTranslation();
  const { homeTown, homeLat, homeLng, radiusKm, distanceUnit, roles } = useCurrentUser();
  const { form, guard, submit, isSubmitting } = useSettingsForm({
    schema,
    defaultValues: { town: { name: homeTown, lat: homeLat, lng: homeLng }, radiusKm, distanceUnit },
    savedMessage: t('settings.homeArea.saved'),
  });
  const { field: unitField } = useController({ control: form.control, name: 'distanceUnit' });

  return (
    <DetailScreen
      title={t('settings.homeArea.title')}
      footer={<Button label={t('ui.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      <Text color="secondary">{t('auth.signUp.homeArea.subtitle')}</Text>
      <FormProvider {...form}>
        <HomeAreaFields distanceUnit={unitField.value} hasRadius={roles.includes('performer')} />
      </FormProvider>
      <Field label={t('settings.homeArea.unit')}>
        <SegmentedControl
          accessibilityLabel={t('settings.homeArea.unit')}
          options={distanceUnitValues.map((value) => ({
            value,
            label: t(`settings.homeArea.units.${value}`),
          }))}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      </Field>
      <DiscardSheet guard={guard} />
    </DetailScreen>
  );
}
