import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Money } from '@/types/api';
import { formatMoney } from '@/utils/money';

export function ForfeitNotice({ payouts }: { payouts: readonly Money[] }): ReactElement | null {
  const { t } = useTranslation();
  if (payouts.length === 0) return null;

  const amount = payouts
    .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency))
    .join(' + ');
  return <Notice variant="filled">{t('settings.deletion.forfeited', { amount })}</Notice>;
}
