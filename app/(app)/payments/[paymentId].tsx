import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReceiptScreen } from '@/features/payments/ReceiptScreen';

export default function ReceiptRoute(): ReactElement {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  return <ReceiptScreen paymentId={paymentId} />;
}
