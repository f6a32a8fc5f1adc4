import type { ReactElement } from 'react';

import { ChipSelect, showToast } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';

import { setNextPaymentOutcome, type PaymentOutcome } from './devApi';
import { useFakeBillingStore, type PurchaseOutcome } from '../fakes/billingService';

const PAYMENT_OPTIONS: { label: string; value: PaymentOutcome }[] = [
  { label: 'Is accepted', value: 'succeed' },
  { label: 'Is declined', value: 'fail' },
  { label: 'Times out before the charge', value: 'timeout_before' },
  { label: 'Times out after the charge', value: 'timeout_after' },
];

const PURCHASE_OPTIONS: { label: string; value: PurchaseOutcome }[] = [
  { label: 'Succeeds', value: 'succeed' },
  { label: 'Fails', value: 'fail' },
  { label: 'Is cancelled', value: 'cancel' },
];

export function OutcomeControls({ onSelect }: { onSelect: () => void }): ReactElement {
  const purchaseOutcome = useFakeBillingStore((state) => state.nextOutcome);
  const setPaymentOutcome = useApiMutation({
    mutationFn: setNextPaymentOutcome,
    onSuccess: confirmSelection,
  });

  function confirmSelection(): void {
    onSelect();
    showToast({ message: 'Set for the next attempt only.', tone: 'info' });
  }

  return (
    <>
      <ChipSelect
        label="The next payment"
        options={PAYMENT_OPTIONS}
        value={null}
        onChange={setPaymentOutcome.mutate}
      />
      <ChipSelect
        label="The next plan purchase"
        options={PURCHASE_OPTIONS}
        value={purchaseOutcome}
        onChange={(nextOutcome) => {
          useFakeBillingStore.setState({ nextOutcome });
          confirmSelection();
        }}
      />
    </>
  );
}
