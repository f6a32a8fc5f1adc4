import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderField } from '@/components/ui';
import { CurrentUserContext } from '@/hooks/useCurrentUser';
import type { DistanceUnit } from '@/types/api';
import { formatDistance, MAX_RADIUS_KM } from '@/utils/distance';

interface RadiusSliderProps {
  label: string;
  value: number;
  onChange: (radiusKm: number) => void;
  /** Defaults to the user's unit, or to kilometres before sign-up. */
  distanceUnit?: DistanceUnit;
}

const STEP_KM = 5;

export function RadiusSlider({ distanceUnit, ...sliderProps }: RadiusSliderProps): ReactElement {
  const { t } = useTranslation();
  const user = use(CurrentUserContext);
  const distance = formatDistance(sliderProps.value, distanceUnit ?? user?.distanceUnit ?? 'km');

  return (
    <SliderField
      valueLabel={t('format.upTo', { distance })}
      minimumValue={STEP_KM}
      maximumValue={MAX_RADIUS_KM}
      step={STEP_KM}
      {...sliderProps}
    />
  );
}
