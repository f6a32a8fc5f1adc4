import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';

import { Button, type LabeledAction } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

const RING_DIAMETERS = [168, 124, 84] as const;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <View style={styles.rings}>
        {RING_DIAMETERS.map((diameter) => (
          <View
            key={diameter}
            style={[
              styles.ring,
              { width: diameter, height: diameter, backgroundColor: tones[tone].wash },
            ]}
          />
        ))}
        <Icon icon={icon} size={36} color={tone} />
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      <Row wrap justify="center" style={styles.actions}>
        {action && <Button size="small" {...action} />}
        {secondaryAction && <Button size="small" variant="secondary" {...secondaryAction} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  rings: {
    width: RING_DIAMETERS[0],
    height: RING_DIAMETERS[0],
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.8 },
  actions: { marginTop: spacing.sm },
});
