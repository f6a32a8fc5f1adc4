import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...columnProps }: RowProps): ReactElement {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
