import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '@/components/ui';
import { typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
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
  const lineHeight = typography.caption.lineHeight * useFontScale();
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
      <Column justify="center" style={{ height: lineHeight }}>
        <Icon icon={Star} size={12} color="warning" isFilled />
      </Column>
      <Text variant="caption">{joinDetails([`${average} (${ratingCount})`, detail])}</Text>
    </Row>
  );
}
