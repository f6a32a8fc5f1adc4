import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailScreen,
  DiscardSheet,
  ScreenIntro,
  StepProgress,
  Text,
} from '@/components/ui';
import { HomeAreaFields } from '@/features/profile/components/HomeAreaFields';
import { RoleFields } from '@/features/profile/components/RoleFields';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { LocalPhoto } from '@/lib/device/types';

import { AccountStep } from './components/AccountStep';
import { PhotoStep } from './components/PhotoStep';
import { useSignUpForm } from './hooks/useSignUpForm';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const { form, stepName, stepNumber, stepCount, showPreviousStep, submit, isSubmitting } =
    useSignUpForm(photo);
  const isFirstStep = stepNumber === 1;
  const guard = useLeaveGuard(form.formState.isDirty && isFirstStep);
  // The back gesture and Android's Back return one step.
  usePreventRemove(!isFirstStep, showPreviousStep);

  return (
    <FormProvider {...form}>
      <DetailScreen
        key={stepName}
        onBack={isFirstStep ? undefined : showPreviousStep}
        headerContent={
          <StepProgress stepCount={stepCount} completedCount={stepNumber} tone="accent" />
        }
        headerRight={
          <Text variant="overline" aria-hidden>
            {t('auth.signUp.stepCounter', { stepNumber, stepCount })}
          </Text>
        }
        footer={
          <Button
            label={t(stepNumber === stepCount ? 'auth.createAccount' : 'auth.signUp.continue')}
            isBusy={isSubmitting}
            onPress={submit}
          />
        }
      >
        <ScreenIntro
          title={t(`auth.signUp.${stepName}.title`)}
          subtitle={t(`auth.signUp.${stepName}.subtitle`)}
        />
        {stepName === 'account' && <AccountStep onSubmit={submit} />}
        {stepName === 'roles' && <RoleFields />}
        {stepName === 'homeArea' && (
          <HomeAreaFields hasRadius={form.getValues('roles').includes('performer')} />
        )}
        {stepName === 'photo' && <PhotoStep photo={photo} onChange={setPhoto} />}
      </DetailScreen>
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}
