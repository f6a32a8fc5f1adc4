import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { applyFieldErrors } from '@/lib/fieldErrors';
import { contestDispute } from '@/services/bookings';
import type { Booking, ContestDisputeRequest } from '@/types/api';

import { getCounterpartyName } from '../counterparty';
import { contestDisputeSchema } from '../schemas';

export function ContestDisputeButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const form = useForm({
    resolver: standardSchemaResolver(contestDisputeSchema),
    defaultValues: { response: '' },
  });
  const mutation = useTransitionMutation({
    mutationFn: (request: ContestDisputeRequest) => contestDispute(booking.id, request),
    successMessage: t('bookings.dispute.contest.done'),
    onSuccess: sheet.close,
    onError: (error) => applyFieldErrors(form, error),
  });

  return (
    <>
      <Button label={t('bookings.dispute.contest.action')} size="small" onPress={sheet.open} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('bookings.dispute.contest.title')}
        footer={
          <Button
            label={t('bookings.dispute.contest.confirm')}
            isBusy={mutation.isPending}
            onPress={form.handleSubmit((request) => mutation.mutate(request))}
          />
        }
      >
        <Text color="secondary">
          {t('bookings.dispute.contest.message', { name: getCounterpartyName(booking) })}
        </Text>
        <FormTextField
          control={form.control}
          name="response"
          label={t('bookings.dispute.contest.response')}
          multiline
        />
      </Sheet>
    </>
  );
}
