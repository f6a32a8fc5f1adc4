import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui';
import { actKindVisuals, getActIcon } from '@/constants/actKinds';
import type { ActKind, Skill } from '@/types/api';

export function ActKindTile({ actKind, skill }: { actKind: ActKind; skill?: Skill }): ReactElement {
  return <IconTile icon={getActIcon(actKind, skill)} tone={actKindVisuals[actKind].tone} />;
}
