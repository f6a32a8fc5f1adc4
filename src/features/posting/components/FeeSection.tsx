import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipSelect, FormMoneyField, FormTextField, SectionHeading } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { JobFormValues } from '../jobSchema';
import { resolveCurrency } from '../jobValues';

export function FeeSection(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue, trigger } = useFormContext<JobFormValues>();
  const homeCurrency = useCurrentUser().currency;
  const [chosenCurrency, venue] = useWatch({ control, name: ['currency', 'venue'] });
  const currency = resolveCurrency({ currency: chosenCurrency, venue }, homeCurrency);
  const currencies = [...new Set([venue.town?.currency ?? homeCurrency, homeCurrency, currency])];

  function changeCurrency(nextCurrency: string): void {
    setValue('currency', nextCurrency, { shouldDirty: true });
    if (getValues('fee')) void trigger('fee');
  }

  return (
    <>
      <SectionHeading title={t('posting.sections.fee')} />
      <FormMoneyField
        control={control}
        name="fee"
        label={t('posting.fee')}
        currency={currency}
        hint={t('posting.feeHint')}
        returnKeyType="done"
      />
      {currencies.length > 1 && (
        <ChipSelect
          label={t('posting.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={changeCurrency}
        />
      )}
      <FormTextField
        control={control}
        name="paymentTerms"
        label={t('posting.paymentTerms')}
        placeholder={t('posting.paymentTermsPlaceholder')}
        multiline
      />
    </>
  );
}
