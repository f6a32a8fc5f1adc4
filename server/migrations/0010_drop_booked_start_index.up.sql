DROP INDEX jobs_booked_start_idx;
