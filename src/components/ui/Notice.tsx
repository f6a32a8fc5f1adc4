import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';

import { Button, type LabeledAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  variant?: 'plain' | 'filled';
  action?: LabeledAction;
  children: ReactNode;
}

export function Notice({
  tone = 'warning',
  icon = tone === 'danger' ? CircleAlert : Info,
  variant = 'plain',
  action,
  children,
}: NoticeProps): ReactElement {
  const isFilled = variant === 'filled';
  return (
    <Row
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={isFilled && [styles.filled, { backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} size={isFilled ? 18 : 16} color={tone} />
      <Text
        variant="caption"
        flex
        style={[{ color: tones[tone].color }, isFilled && styles.filledText]}
      >
        {children}
      </Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  filled: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  filledText: { paddingVertical: spacing.md },
});
