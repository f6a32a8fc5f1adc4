import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={guard.isConfirming}
      onClose={guard.cancelLeave}
      onConfirm={guard.confirmLeave}
      title={t('ui.discardTitle')}
      message={t('ui.discardMessage')}
      confirmLabel={t('ui.discard')}
      cancelLabel={t('ui.keepEditing')}
      isDestructive
    />
  );
}
