import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { JobFormValues } from '../jobSchema';
import { resolveCurrency } from '../jobValues';
import { getValidationSummary } from '../validationSummary';

interface SubmitFooterProps {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

export function SubmitFooter(buttonProps: SubmitFooterProps): ReactElement {
  const homeCurrency = useCurrentUser().currency;
  // Every field has a default value, so the watched values are complete.
  const values = useWatch() as JobFormValues;
  const { errors } = useFormState<JobFormValues>();
  const summary = getValidationSummary(values, resolveCurrency(values, homeCurrency), errors);

  return (
    <>
      {summary && (
        <Text variant="caption" align="center" aria-live="polite">
          {summary}
        </Text>
      )}
      <Button {...buttonProps} disabled={summary !== null} />
    </>
  );
}
