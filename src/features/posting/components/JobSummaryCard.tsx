import type { ReactElement } from 'react';

import { ActKindTile } from '@/components/ActKindTile';
import { Card, Column, Row, Text } from '@/components/ui';
import type { Job } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function JobSummaryCard({ job, detail }: { job: Job; detail?: string }): ReactElement {
  const { name, town } = job.venueSnapshot;
  return (
    <Card>
      <Row>
        <ActKindTile actKind={job.actKind} skill={job.skill} />
        <Column gap="none" flex>
          <Text variant="heading" numberOfLines={2}>
            {job.title}
          </Text>
          <Text variant="caption">
            {joinDetails([name, town, formatMoney(job.feeMinor, job.currency)])}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Column>
      </Row>
    </Card>
  );
}
