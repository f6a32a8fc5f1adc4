import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderField } from '@/components/ui';
import { CurrentUserContext } from '@/hooks/useCurrentUser';
import type { DistanceUnit } from '@/types/api';
import { formatDistance, KM_PER_UNIT, MAX_RADIUS_KM } from '@/utils/distance';

interface RadiusSliderProps {
  label: string;
  /** In kilometres, whatever the unit shown. */
  value: number;
  onChange: (radiusKm: number) => void;
  /** Defaults to the user's unit, or to kilometres before sign-up. */
  distanceUnit?: DistanceUnit;
}

/** In the unit shown. */
const STEP = 5;

export function RadiusSlider({
  label,
  value,
  onChange,
  distanceUnit,
}: RadiusSliderProps): ReactElement {
  const { t } = useTranslation();
  const user = use(CurrentUserContext);
  const unit = distanceUnit ?? user?.distanceUnit ?? 'km';
  const kmPerUnit = KM_PER_UNIT[unit];

  return (
    <SliderField
      label={label}
      valueLabel={t('format.upTo', { distance: formatDistance(value, unit) })}
      value={Math.round(value / kmPerUnit)}
      onChange={(distance) => onChange(Math.round(distance * kmPerUnit))}
      minimumValue={STEP}
      maximumValue={Math.floor(MAX_RADIUS_KM / kmPerUnit / STEP) * STEP}
      step={STEP}
    />
  );
}
