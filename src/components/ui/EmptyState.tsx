import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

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
const SMALL_RING_DIAMETERS = [84, 64, 44] as const;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const diameters = isShortWindow ? SMALL_RING_DIAMETERS : RING_DIAMETERS;

  return (
    <Column
      align="center"
      justify="center"
      style={[styles.container, !isShortWindow && styles.padded]}
    >
      <View style={[styles.rings, { width: diameters[0], height: diameters[0] }]}>
        {diameters.map((diameter) => (
          <View
            key={diameter}
            style={[
              styles.ring,
              { width: diameter, height: diameter, backgroundColor: tones[tone].wash },
            ]}
          />
        ))}
        <Icon icon={icon} size={isShortWindow ? 24 : 36} color={tone} />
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
  container: { flexGrow: 1, paddingHorizontal: spacing.sm },
  padded: { paddingVertical: spacing.xl },
  rings: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.full, opacity: 0.8 },
  actions: { marginTop: spacing.sm },
});
