import type { ReactElement } from 'react';

import { UserRow } from '@/components/UserRow';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import type { Applicant } from '../applicantList';
import { ApplicantBadge } from './ApplicantBadge';

interface ApplicantRowProps {
  applicant: Applicant;
  onPress: () => void;
}

/** The performer and their badge, which moves under the name where both do not fit. */
export function ApplicantRow({ applicant, onPress }: ApplicantRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const badge = <ApplicantBadge applicant={applicant} />;

  return (
    <>
      <UserRow user={applicant.performer} trailing={!isCompact && badge} onPress={onPress} />
      {isCompact && badge}
    </>
  );
}
