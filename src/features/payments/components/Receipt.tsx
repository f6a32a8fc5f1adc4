import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Column,
  DetailScreen,
  IconButton,
  Notice,
  Row,
  RowGroup,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useDependencies } from '@/lib/dependencies';
import type { Payment } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { invalidatePaymentQueries } from '../hooks/usePayments';
import { describePayment, getPaymentBadge } from '../paymentStatus';
import { formatReceiptText, listReceiptDetails } from '../receiptDetails';
import { ReceiptAction } from './ReceiptAction';

export function Receipt({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { shareText } = useDependencies();
  const badge = getPaymentBadge(payment);

  return (
    <DetailScreen
      title={t('payments.receipt.title')}
      tint={badge.tone}
      onRefresh={invalidatePaymentQueries}
      headerRight={
        <IconButton
          icon={Share}
          accessibilityLabel={t('payments.receipt.share')}
          onPress={() => shareText(formatReceiptText(payment))}
        />
      }
      footer={<ReceiptAction payment={payment} />}
    >
      <Column gap="sm" align="center" style={styles.summary}>
        <Badge {...badge} />
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(payment.amountMinor, payment.currency)}
        </Text>
        <Text color="secondary" align="center">
          {describePayment(payment)}
        </Text>
      </Column>
      <RowGroup>
        {listReceiptDetails(payment).map(({ label, value }) => (
          <Row
            key={label}
            accessible
            align="flex-start"
            gap="xl"
            wrap={isLargeText}
            style={styles.detail}
          >
            <Text color="secondary" style={isLargeText && styles.stackedLabel}>
              {label}
            </Text>
            <Text selectable align={isLargeText ? 'left' : 'right'} flex>
              {value}
            </Text>
          </Row>
        ))}
      </RowGroup>
      {badge.tone === 'success' && (
        <Notice tone="neutral" icon={ShieldCheck}>
          {t('payments.receipt.noCommission')}
        </Notice>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.lg },
  detail: { rowGap: spacing.none, paddingVertical: spacing.sm },
  stackedLabel: { width: '100%' },
});
