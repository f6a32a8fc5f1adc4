import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState, IconButton, PagedList, SegmentedControl } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useDisclosure } from '@/hooks/useDisclosure';
import { paymentDirectionValues, type PaymentDirection } from '@/types/api';
import { getFirstStepAction } from '@/utils/firstStepAction';

import { ExportSheet } from './components/ExportSheet';
import { PaymentRow } from './components/PaymentRow';
import { PaymentsOverview } from './components/PaymentsOverview';
import { invalidatePaymentQueries, usePayments } from './hooks/usePayments';

export function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const role = useActiveRole();
  const roleDirection = role === 'booker' ? 'spent' : 'earned';
  const [direction, setDirection] = useState<PaymentDirection>(roleDirection);
  const exportSheet = useDisclosure();
  const query = usePayments(direction);
  const payments = query.data ?? [];

  return (
    <DetailScreen
      title={t('payments.title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Download}
          accessibilityLabel={t('payments.export.title')}
          onPress={exportSheet.open}
        />
      }
    >
      <PagedList
        query={{ ...query, refetch: invalidatePaymentQueries }}
        items={payments}
        keyExtractor={(payment) => payment.id}
        getSectionTitle={() => t('payments.history')}
        gap="none"
        renderItem={(payment, index) => (
          <PaymentRow
            payment={payment}
            isFirst={index === 0}
            isLast={index === payments.length - 1}
          />
        )}
        header={
          <>
            <SegmentedControl
              accessibilityLabel={t('payments.directionLabel')}
              options={paymentDirectionValues.map((value) => ({
                value,
                label: t(`payments.directions.${value}`),
              }))}
              value={direction}
              onChange={setDirection}
            />
            <PaymentsOverview direction={direction} payments={payments} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t(`payments.emptyTitle.${direction}`)}
            message={t(`payments.emptyMessage.${direction}`)}
            action={direction === roleDirection ? getFirstStepAction(role) : undefined}
          />
        }
      />
      <ExportSheet isOpen={exportSheet.isOpen} onClose={exportSheet.close} />
    </DetailScreen>
  );
}
