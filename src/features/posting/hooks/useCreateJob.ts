import { useRef, useState } from 'react';

import { createId } from '@/lib/createId';
import { isRetryableError } from '@/lib/errors';
import { createJob, updateJob } from '@/services/jobs';
import type { Job, JobRequest } from '@/types/api';

/** Returns a function that creates at most one job, with the values of its latest call. */
export function useCreateJob(): (request: Omit<JobRequest, 'id'>) => Promise<Job> {
  const [id] = useState(createId);
  const mayExistRef = useRef(false);

  return async (request) => {
    try {
      const job = await createJob({ ...request, id });
      const isRepeated = mayExistRef.current;
      mayExistRef.current = true;
      if (!isRepeated) return job;

      // A repeated `id` returns the job of the earlier request, without the edits made since.
      const venueId = request.venueId ?? job.venueId;
      return await updateJob({ ...request, id, venueId, saveVenue: false, version: job.version });
    } catch (error) {
      if (isRetryableError(error)) mayExistRef.current = true;
      throw error;
    }
  };
}
