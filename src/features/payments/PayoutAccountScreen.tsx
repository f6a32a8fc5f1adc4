import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailScreen,
  DiscardSheet,
  EmptyState,
  FormTextField,
  ListRow,
  Notice,
  RowGroup,
  ScreenIntro,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useServerConfig } from '@/hooks/useServerConfig';
import { goBack } from '@/utils/navigation';

import { usePayoutAccountForm } from './hooks/usePayoutAccountForm';

const BANK_IDENTIFIER_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export function PayoutAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { payoutLastFour: lastFour } = useCurrentUser();
  const config = useServerConfig();
  const { form, guard, isSubmitting, submit } = usePayoutAccountForm();
  const title = t('payments.payoutAccount.title');

  if (config?.payments === false) {
    return (
      <DetailScreen title={title}>
        <EmptyState
          icon={Landmark}
          tone="neutral"
          title={t('payments.payoutAccount.unavailableTitle')}
          message={t('payments.payoutAccount.unavailableMessage')}
          action={{ label: t('ui.goBack'), onPress: goBack }}
        />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={title}
      footer={
        <Button label={t('payments.payoutAccount.save')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      {lastFour ? (
        <RowGroup>
          <ListRow
            icon={Landmark}
            label={t('payments.payoutAccount.current')}
            value={t('payments.payoutAccount.lastFour', { lastFour })}
          />
        </RowGroup>
      ) : null}
      <ScreenIntro
        title={t(`payments.payoutAccount.${lastFour ? 'changeHeadline' : 'addHeadline'}`)}
        subtitle={t('payments.payoutAccount.message')}
      />
      <FormTextField
        control={form.control}
        name="accountHolder"
        label={t('payments.payoutAccount.accountHolder')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('accountNumber')}
      />
      <FormTextField
        control={form.control}
        name="accountNumber"
        label={t('payments.payoutAccount.accountNumber')}
        {...BANK_IDENTIFIER_PROPS}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('bankCode')}
      />
      <FormTextField
        control={form.control}
        name="bankCode"
        label={t('payments.payoutAccount.bankCode')}
        hint={t('payments.payoutAccount.bankCodeHint')}
        {...BANK_IDENTIFIER_PROPS}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Notice tone="neutral" icon={Lock}>
        {t('payments.payoutAccount.privacy')}
      </Notice>
      <DiscardSheet guard={guard} />
    </DetailScreen>
  );
}
