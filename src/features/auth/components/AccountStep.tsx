import dayjs from 'dayjs';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormDateField, Notice } from '@/components/ui';
import { DisplayNameField } from '@/features/profile/components/DisplayNameField';
import { useNow } from '@/hooks/useNow';
import { formatLongDate, toLocalDate } from '@/utils/dates';

import type { SignUpValues } from '../signUpSchema';
import { setVerifiedPhone, useVerifiedPhone } from '../verifiedPhoneStore';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { PhoneOptionButton } from './PhoneOptionButton';

const EARLIEST_DOB = '1900-01-01';
const INITIAL_PICKER_AGE = 30;

export function AccountStep({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<SignUpValues>();
  const { errors } = useFormState({ control });
  const verifiedPhone = useVerifiedPhone();
  const now = useNow();

  return (
    <>
      <DisplayNameField />
      <FormDateField
        control={control}
        name="dob"
        label={t('auth.signUp.dob')}
        hint={t('auth.signUp.dobHint')}
        minimumDate={EARLIEST_DOB}
        maximumDate={toLocalDate(now)}
        initialDate={toLocalDate(dayjs(now).subtract(INITIAL_PICKER_AGE, 'year').toDate())}
        formatValue={formatLongDate}
      />
      {verifiedPhone ? (
        <Notice
          variant="filled"
          tone="success"
          icon={ShieldCheck}
          action={{ label: t('auth.signUp.useEmail'), onPress: () => setVerifiedPhone(null) }}
        >
          {t('auth.signUp.verifiedPhone', { phone: verifiedPhone.formattedPhone })}
        </Notice>
      ) : (
        <>
          <EmailField returnKeyType="next" onSubmitEditing={() => setFocus('password')} />
          {errors.email?.type === 'taken' && (
            <Button
              variant="link"
              label={t('auth.signUp.signInLink')}
              onPress={() => router.navigate('/sign-in')}
            />
          )}
          <NewPasswordField name="password" label={t('auth.password')} onSubmit={onSubmit} />
          <PhoneOptionButton />
        </>
      )}
    </>
  );
}
