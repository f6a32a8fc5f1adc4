import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useDependencies } from '@/lib/dependencies';
import { invalidateQueries } from '@/lib/queryClient';
import {
  exportPayments,
  getPayment,
  getPaymentTotals,
  listPayments,
  type PaymentExportParams,
} from '@/services/payments';
import type { Payment, PaymentDirection, PaymentTotals } from '@/types/api';

export function invalidatePaymentQueries(): Promise<void> {
  return invalidateQueries(queryKeys.payments.all);
}

export function usePayments(direction: PaymentDirection): PagedQuery<Payment> {
  return usePagedQuery({
    queryKey: queryKeys.payments.list(direction),
    fetchPage: (cursor) => listPayments(direction, cursor),
  });
}

export function usePayment(paymentId: string): UseQueryResult<Payment> {
  return useQuery({
    queryKey: queryKeys.payments.detail(paymentId),
    queryFn: () => getPayment(paymentId),
  });
}

export function usePaymentTotals(): UseQueryResult<PaymentTotals> {
  return useQuery({ queryKey: queryKeys.payments.totals, queryFn: getPaymentTotals });
}

export function useExportPayments(onSuccess: () => void): ApiMutation<void, PaymentExportParams> {
  const { shareFile } = useDependencies();

  return useApiMutation({
    mutationFn: async (params: PaymentExportParams) => {
      const csv = await exportPayments(params);
      await shareFile({
        name: `understudy-payments-${params.dateFrom}-to-${params.dateTo}.csv`,
        mimeType: 'text/csv',
        // Excel reads UTF-8 only after a byte order mark, which text decoding may have removed.
        contents: csv.replace(/^\uFEFF?/, '\uFEFF'),
      });
    },
    onSuccess,
  });
}
