import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, DetailScreen, QueryScreen, ScreenIntro } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

import { DeletionEffects } from './components/DeletionEffects';
import { ForfeitNotice } from './components/ForfeitNotice';
import { useDeleteAccount, useDeletionPreview } from './hooks/useAccountData';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const confirmation = useDisclosure();
  const title = t('settings.deletion.title');

  return (
    <QueryScreen query={query} title={title}>
      {(preview) => (
        <DetailScreen
          title={title}
          footer={
            <Button
              variant="danger"
              label={t('settings.deletion.action')}
              onPress={confirmation.open}
            />
          }
        >
          <ScreenIntro
            title={t('settings.deletion.heading')}
            subtitle={t('settings.deletion.intro')}
          />
          <DeletionEffects preview={preview} />
          <ConfirmSheet
            isOpen={confirmation.isOpen}
            onClose={confirmation.close}
            title={t('settings.deletion.confirmTitle')}
            message={t('settings.deletion.confirmMessage')}
            confirmLabel={t('settings.deletion.confirm')}
            cancelLabel={t('settings.deletion.keep')}
            onConfirm={() => deleteAccount.mutate()}
            isBusy={deleteAccount.isPending}
            isDestructive
          >
            <ForfeitNotice payouts={preview.forfeitedPayouts} />
          </ConfirmSheet>
        </DetailScreen>
      )}
    </QueryScreen>
  );
}
