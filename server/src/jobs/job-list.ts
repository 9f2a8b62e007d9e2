import { attendanceJobs } from '../features/attendance/jobs.ts';
import { replayJobs } from '../features/replays/jobs.ts';
import type { Job, Sweep } from './job.ts';

// At start-up the sweeps run in this order.
const all: (Sweep | Job<unknown>)[] = [...attendanceJobs, ...replayJobs];

export const sweeps = all.filter((work) => 'every' in work);
export const jobs = all.filter((work) => 'maxAttempts' in work);
