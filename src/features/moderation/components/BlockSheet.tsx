import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckList, ConfirmSheet, Text, type SheetControlProps } from '@/components/ui';
import { getFirstName } from '@/utils/text';

import { useBlockUser, type ModeratedUser } from '../hooks/useBlocks';

interface BlockSheetProps extends SheetControlProps {
  user: ModeratedUser;
  onBlocked?: () => void;
}

export function BlockSheet({ user, onBlocked, ...sheetProps }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const block = useBlockUser(() => {
    sheetProps.onClose();
    onBlocked?.();
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('moderation.blockTitle', { name: getFirstName(user.displayName) })}
      confirmLabel={t('moderation.block')}
      onConfirm={() => block.mutate(user)}
      isBusy={block.isPending}
      isDestructive
    >
      <CheckList
        items={[
          t('moderation.blockEffects.contact'),
          t('moderation.blockEffects.offers'),
          t('moderation.blockEffects.bookings'),
        ]}
      />
      <Text variant="caption">{t('moderation.blockHint')}</Text>
    </ConfirmSheet>
  );
}
