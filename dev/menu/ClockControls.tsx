import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { ChipSelect } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useNow } from '@/hooks/useNow';
import { queryClient } from '@/lib/queryClient';

import { advanceClock } from './devApi';

const STEP_OPTIONS = [
  { label: '+15 min', value: 15 * 60 },
  { label: '+2 h', value: 2 * 3600 },
  { label: '+1 day', value: 24 * 3600 },
  { label: '+1 week', value: 7 * 24 * 3600 },
];

export function ClockControls(): ReactElement {
  const now = useNow();
  const advance = useApiMutation({
    mutationFn: advanceClock,
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return (
    <ChipSelect
      label="Advance the server's clock"
      hint={dayjs(now).format('ddd D MMM YYYY, HH:mm')}
      options={STEP_OPTIONS}
      value={advance.isPending ? advance.variables : null}
      onChange={advance.mutate}
    />
  );
}
