import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailScreen, DiscardSheet, Notice } from '@/components/ui';

import { SubmitFooter } from './SubmitFooter';
import type { JobForm } from '../hooks/useJobForm';

interface JobFormScreenProps {
  title: string;
  submitLabel: string;
  jobForm: JobForm;
  children: ReactNode;
}

export function JobFormScreen({
  title,
  submitLabel,
  jobForm,
  children,
}: JobFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { form, guard, submit, isSubmitting, hasVersionConflict } = jobForm;
  return (
    <FormProvider {...form}>
      <DetailScreen
        title={title}
        navigationIcon="close"
        footer={
          <>
            {hasVersionConflict && <Notice>{t('posting.versionConflict')}</Notice>}
            <SubmitFooter label={submitLabel} isBusy={isSubmitting} onPress={submit} />
          </>
        }
      >
        {children}
        <DiscardSheet guard={guard} />
      </DetailScreen>
    </FormProvider>
  );
}
