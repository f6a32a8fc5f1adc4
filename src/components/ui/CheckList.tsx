import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function CheckList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start" role="listitem">
          <Icon icon={Check} color="accent" />
          <Text color="secondary" flex>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
