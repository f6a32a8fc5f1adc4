import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/lib/dependencies';
import type { Job } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatJobTimes } from '@/utils/times';

import { getActLabel } from '../jobLabels';

/** The shared text holds only what the public page behind `shareUrl` shows. */
export function useShareJob(): (job: Job) => Promise<void> {
  const { t } = useTranslation();
  const { shareText } = useDependencies();

  return (job) =>
    shareText(
      t('jobs.shareText', {
        act: getActLabel(job.actKind, job.skill),
        town: job.venueSnapshot.town,
        date: formatDate(job.date),
        times: formatJobTimes(job),
        fee: formatMoney(job.feeMinor, job.currency),
        url: job.shareUrl,
      }),
    );
}
