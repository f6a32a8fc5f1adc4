import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormChipSelect,
  FormTextField,
  Sheet,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { openDispute } from '@/services/bookings';
import { disputeReasonValues, type Booking, type OpenDisputeRequest } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { getCounterpartyName } from '../counterparty';
import { openDisputeSchema } from '../schemas';

export function OpenDisputeSheet({
  booking,
  ...sheetProps
}: SheetControlProps & { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: standardSchemaResolver(openDisputeSchema),
    defaultValues: { description: '' },
  });
  const mutation = useTransitionMutation({
    mutationFn: (request: OpenDisputeRequest) => openDispute(booking.id, request),
    successMessage: t('bookings.dispute.open.done'),
    onSuccess: sheetProps.onClose,
    onError: (error) => applyFieldErrors(form, error),
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('bookings.actions.openDispute')}
      footer={
        <Button
          label={t('bookings.dispute.open.confirm')}
          isBusy={mutation.isPending}
          onPress={form.handleSubmit((request) => mutation.mutate(request))}
        />
      }
    >
      <Text color="secondary">
        {t('bookings.dispute.open.message', {
          name: getCounterpartyName(booking),
          fee: formatMoney(booking.feeMinor, booking.currency),
        })}
      </Text>
      <FormChipSelect
        control={form.control}
        name="reason"
        label={t('bookings.dispute.open.reason')}
        options={disputeReasonValues.map((value) => ({
          value,
          label: t(`bookings.dispute.reasons.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('bookings.dispute.open.description')}
        placeholder={t('bookings.dispute.open.descriptionPlaceholder')}
        multiline
      />
    </Sheet>
  );
}
