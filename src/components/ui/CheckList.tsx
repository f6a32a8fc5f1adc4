import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';

import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function CheckList({ items }: { items: readonly string[] }): ReactElement {
  const lineHeight = typography.body.lineHeight * useFontScale();

  return (
    <Column gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} gap="sm" align="flex-start" role="listitem">
          <Column justify="center" style={{ height: lineHeight }}>
            <Icon icon={Check} color="accent" />
          </Column>
          <Text color="secondary" flex>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
