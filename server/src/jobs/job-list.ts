import { attendanceJobs } from '../features/attendance/jobs.ts';
import { digestJobs } from '../features/digest/jobs.ts';
import { holidayJobs } from '../features/holidays/jobs.ts';
import { invitationJobs } from '../features/invitations/jobs.ts';
import { peopleJobs } from '../features/people/jobs.ts';
import { reminderJobs } from '../features/reminders/jobs.ts';
import { replayJobs } from '../features/replays/jobs.ts';
import { signInJobs } from '../features/sign-in/jobs.ts';
import type { Job, Sweep } from './job.ts';

// At start-up the sweeps run in this order.
const all: (Sweep | Job<unknown>)[] = [
  ...holidayJobs,
  ...attendanceJobs,
  ...reminderJobs,
  ...digestJobs,
  ...invitationJobs,
  ...peopleJobs,
  ...signInJobs,
  ...replayJobs,
];

export const sweeps = all.filter((work) => 'every' in work);
export const jobs = all.filter((work) => 'maxAttempts' in work);
