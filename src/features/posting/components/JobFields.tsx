import type { ReactElement } from 'react';

import { ActSection } from './ActSection';
import { DeadlineSection } from './DeadlineSection';
import { DetailsSection } from './DetailsSection';
import { FeeSection } from './FeeSection';
import { ScheduleSection } from './ScheduleSection';
import { VenueSection } from './VenueSection';

/** `sourceDate` is the date of the job being duplicated. */
export function JobFields({ sourceDate }: { sourceDate?: string }): ReactElement {
  return (
    <>
      <VenueSection />
      <ScheduleSection sourceDate={sourceDate} />
      <ActSection />
      <FeeSection />
      <DeadlineSection />
      <DetailsSection />
    </>
  );
}
