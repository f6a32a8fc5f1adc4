import type { ReactElement } from 'react';

import { ChipSelect, type ChipSelectProps } from '@/components/ui';
import type { ActKind } from '@/types/api';
import { getActKindOptions } from '@/utils/acts';

export function ActKindSelect(props: Omit<ChipSelectProps<ActKind>, 'options'>): ReactElement {
  return <ChipSelect options={getActKindOptions()} {...props} />;
}
