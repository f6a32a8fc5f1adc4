import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { formatDate } from '@/utils/dates';

interface HoldSummaryProps {
  /** Formatted, or null while the typed fee is invalid. */
  fee: string | null;
  /** Null when any performer of an offer queue may become the payee. */
  payeeName: string | null;
  payoutDate: string;
}

export function HoldSummary({ fee, payeeName: name, payoutDate }: HoldSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow icon={Lock} label={t('offers.sheet.heldNow')} value={fee} />
      <ListRow
        icon={Undo2}
        label={name ? t('offers.sheet.ifUnaccepted', { name }) : t('offers.sheet.ifNobodyAccepts')}
        value={t('offers.sheet.fullRefund')}
      />
      <ListRow
        icon={Wallet}
        label={name ? t('offers.sheet.paidTo', { name }) : t('offers.terms.payout')}
        value={formatDate(payoutDate)}
      />
    </RowGroup>
  );
}
