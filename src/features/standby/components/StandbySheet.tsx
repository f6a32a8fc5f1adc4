import dayjs from 'dayjs';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipSelect,
  Column,
  IconTile,
  Notice,
  Sheet,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useNow } from '@/hooks/useNow';

import { formatStandbyUntil } from '../formatStandbyUntil';
import { useStartStandby } from '../hooks/useStandby';

const DURATIONS_HOURS = [2, 4, 8, 12, 24];
const DEFAULT_DURATION_HOURS = 8;

export function StandbySheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { plan, homeTown, radiusKm } = useCurrentUser();
  const now = useNow();
  const formatDistance = useFormatDistance();
  const startStandby = useStartStandby(onClose);
  const [durationHours, setDurationHours] = useState(DEFAULT_DURATION_HOURS);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      leading={<IconTile icon={Radio} />}
      title={t('standby.inactiveTitle')}
      footer={
        <Button
          label={t('standby.start')}
          isBusy={startStandby.isPending}
          onPress={() => startStandby.mutate({ durationHours })}
        />
      }
    >
      <Column gap="none" align="flex-start">
        <Text color="secondary">
          {t('standby.description', { town: homeTown, distance: formatDistance(radiusKm) })}
        </Text>
        <Button
          variant="link"
          label={t('standby.changeArea')}
          onPress={() => router.navigate('/settings/home-area')}
        />
      </Column>
      <ChipSelect
        label={t('standby.duration')}
        options={DURATIONS_HOURS.map((count) => ({
          value: count,
          label: t('format.hours', { count }),
        }))}
        value={durationHours}
        onChange={setDurationHours}
      />
      <Notice tone="neutral" icon={Clock}>
        {formatStandbyUntil(dayjs(now).add(durationHours, 'hour').toDate(), now)}
      </Notice>
      {plan === 'free' && (
        <Notice tone="accent" icon={Sparkles}>
          {t('standby.requiresPro')}
        </Notice>
      )}
    </Sheet>
  );
}
