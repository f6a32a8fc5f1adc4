import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Column, Pressable, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Offer, Role, UserSummary } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { offerStageVisuals, type OfferStage } from '../offerStage';

interface OfferHeaderProps {
  offer: Offer;
  stage: OfferStage;
  viewerRole: Role;
  counterparty: UserSummary;
}

/** A longer fee does not fit a 320-point screen in the hero size. */
const MAX_HERO_FEE_LENGTH = 8;

export function OfferHeader({
  offer,
  stage,
  viewerRole,
  counterparty,
}: OfferHeaderProps): ReactElement {
  const { t } = useTranslation();
  const visuals = offerStageVisuals[stage];
  const fee = formatMoney(offer.feeMinor, offer.currency);
  const differenceMinor = offer.status === 'pending' ? offer.feeMinor - offer.job.feeMinor : 0;
  const amount = formatMoney(Math.abs(differenceMinor), offer.currency);

  return (
    <Column align="center" gap="sm" style={styles.header}>
      <Pressable
        accessibilityLabel={counterparty.displayName}
        disabled={counterparty.deleted}
        onPress={() => router.navigate(`/users/${counterparty.id}`)}
      >
        <Avatar user={counterparty} size={64} />
      </Pressable>
      <Text color="secondary" align="center">
        {t(`offers.headline.${viewerRole}.${offer.status}`, { name: counterparty.displayName })}
      </Text>
      <Text
        variant={fee.length > MAX_HERO_FEE_LENGTH ? 'display' : 'hero'}
        color={visuals.tone === 'neutral' ? 'muted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {fee}
      </Text>
      <Row gap="sm" wrap justify="center">
        <Badge label={t(`offers.stages.${stage}`)} {...visuals} />
        {differenceMinor > 0 && <Badge label={t('offers.aboveFee', { amount })} />}
        {differenceMinor < 0 && <Badge label={t('offers.belowFee', { amount })} tone="warning" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
});
