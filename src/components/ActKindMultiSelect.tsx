import type { ReactElement } from 'react';

import { ChipMultiSelect, type ChipMultiSelectProps } from '@/components/ui';
import type { ActKind } from '@/types/api';
import { getActKindOptions } from '@/utils/acts';

export function ActKindMultiSelect(
  props: Omit<ChipMultiSelectProps<ActKind>, 'options'>,
): ReactElement {
  return <ChipMultiSelect options={getActKindOptions()} {...props} />;
}
