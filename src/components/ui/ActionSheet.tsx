import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { LabeledAction } from './Button';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetControlProps } from './Sheet';

export interface SheetAction extends LabeledAction {
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
