import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckList, Icon, ListRow, Row, RowGroup, SectionHeading, Text } from '@/components/ui';
import type { Job } from '@/types/api';
import { splitLines } from '@/utils/text';
import { formatTime } from '@/utils/times';

/** The sections that the booker wrote. Empty ones are omitted. */
export function JobBriefing({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {job.bring ? (
        <>
          <SectionHeading title={t('jobs.bring')} />
          <CheckList items={splitLines(job.bring)} />
        </>
      ) : null}

      {job.arrivalTime || job.dressCode ? <SectionHeading title={t('jobs.onTheDay')} /> : null}
      <RowGroup>
        {job.arrivalTime && (
          <ListRow icon={Clock} label={t('jobs.arrival')} value={formatTime(job.arrivalTime)} />
        )}
        {job.dressCode && <ListRow icon={Shirt} label={t('jobs.dress')} value={job.dressCode} />}
      </RowGroup>

      <SectionHeading title={t('jobs.paymentTerms')} />
      {job.paymentTerms ? <Text selectable>{job.paymentTerms}</Text> : null}
      <Row>
        <Icon icon={ShieldCheck} color="success" />
        <Text color="secondary" flex>
          {t('jobs.holdPolicy')}
        </Text>
      </Row>

      {job.notes ? (
        <>
          <SectionHeading title={t('jobs.notes')} />
          <Text color="secondary" selectable>
            {job.notes}
          </Text>
        </>
      ) : null}
    </>
  );
}
