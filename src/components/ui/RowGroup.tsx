import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { spacing, type SpacingName } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  /** The space above and below each row. */
  gap?: SpacingName;
  children: ReactNode;
}

export function RowGroup({ gap = 'xs', children }: RowGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card gap={gap} style={{ paddingVertical: spacing[gap] }}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
