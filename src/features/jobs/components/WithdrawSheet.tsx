import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type SheetControlProps } from '@/components/ui';

import { useWithdrawApplication } from '../hooks/useWithdrawApplication';

interface WithdrawSheetProps extends SheetControlProps {
  applicationId: string;
  bookerName: string;
}

export function WithdrawSheet({
  applicationId,
  bookerName,
  ...sheetProps
}: WithdrawSheetProps): ReactElement {
  const { t } = useTranslation();
  const withdraw = useWithdrawApplication(sheetProps.onClose);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('jobs.withdraw.title')}
      message={t('jobs.withdraw.message', { name: bookerName })}
      confirmLabel={t('jobs.withdraw.confirm')}
      cancelLabel={t('jobs.withdraw.keep')}
      onConfirm={() => withdraw.mutate(applicationId)}
      isBusy={withdraw.isPending}
      isDestructive
    />
  );
}
