import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE } from '@/hooks/useFontScale';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface StepProgressProps {
  labels?: readonly string[];
  stepCount?: number;
  completedCount: number;
  tone?: Tone;
}

export function StepProgress({
  labels = [],
  stepCount = labels.length,
  completedCount,
  tone = 'success',
}: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const progressLabel = t('ui.stepProgress', { completedCount, stepCount });

  return (
    <Row
      gap="xs"
      align="flex-start"
      accessible
      role="progressbar"
      accessibilityLabel={[progressLabel, labels[completedCount - 1]].filter(Boolean).join(', ')}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Column key={index} gap="sm" flex>
          <View
            style={[styles.bar, index < completedCount && { backgroundColor: tones[tone].color }]}
          />
          {labels.length > 0 && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
              {labels[index]}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.borderStrong },
});
