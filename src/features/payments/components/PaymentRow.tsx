import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Divider, Pressable, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { Payment } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { describePayment, getPaymentBadge } from '../paymentStatus';

interface PaymentRowProps {
  payment: Payment;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that a virtualised list of rows reads as a single card. */
export function PaymentRow({ payment, isFirst, isLast }: PaymentRowProps): ReactElement {
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const badge = getPaymentBadge(payment);
  const description = describePayment(payment);

  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {!isFirst && <Divider />}
      <Pressable
        accessibilityLabel={joinDetails([payment.venueName, amount, badge.label, description])}
        onPress={() => router.navigate(`/payments/${payment.id}`)}
        style={styles.row}
      >
        <Column gap="none" flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {payment.venueName}
          </Text>
          <Text variant="caption">{description}</Text>
        </Column>
        <Column gap="xxs" align="flex-end">
          <Text variant="bodyStrong">{amount}</Text>
          <Badge {...badge} />
        </Column>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
