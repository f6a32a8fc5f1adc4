import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { describeRating, type RatingTotals } from '@/utils/ratings';
import { joinDetails } from '@/utils/text';

interface RatingSummaryProps extends RatingTotals {
  detail?: string | null;
}

export function RatingSummary({
  ratingAvg,
  ratingCount,
  detail,
}: RatingSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (ratingCount === 0) {
    return <Text variant="caption">{joinDetails([t('ui.rating.unrated'), detail])}</Text>;
  }

  const average = ratingAvg.toFixed(1);
  return (
    <Row
      gap="xs"
      align="flex-start"
      accessible
      role="group"
      accessibilityLabel={joinDetails([describeRating({ ratingAvg, ratingCount }), detail])}
    >
      <View style={styles.star}>
        <Icon icon={Star} size={12} color="warning" isFilled />
      </View>
      <Text variant="caption">{joinDetails([`${average} (${ratingCount})`, detail])}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { paddingTop: 3 },
});
