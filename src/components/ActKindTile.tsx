import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui';
import { actKindVisuals } from '@/constants/actKinds';
import type { ActKind } from '@/types/api';

export function ActKindTile({ actKind }: { actKind: ActKind }): ReactElement {
  return <IconTile {...actKindVisuals[actKind]} />;
}
