import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type SheetControlProps } from '@/components/ui';
import { useTransitionMutation } from '@/hooks/useTransitionMutation';
import { withdrawApplication } from '@/services/jobs';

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
  const withdraw = useTransitionMutation({
    mutationFn: withdrawApplication,
    successMessage: t('jobs.withdraw.done'),
    onSuccess: sheetProps.onClose,
  });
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
