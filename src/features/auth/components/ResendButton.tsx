import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

interface ResendButtonProps {
  /** Epoch milliseconds. */
  availableAt: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ availableAt, isBusy, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = Math.ceil((availableAt - useNow(1000).getTime()) / 1000);
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      variant="link"
      label={
        isWaiting ? t('auth.code.resendIn', { count: remainingSeconds }) : t('auth.code.resend')
      }
      disabled={isWaiting}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
