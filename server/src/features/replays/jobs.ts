import { DAY } from '@standup/domain/time';
import type { Sweep } from '../../jobs/job.ts';
import { deleteRepliesBefore } from './store.ts';

// Longer than a session lasts, so that no signed-in device still holds the write.
const KEPT_FOR = 120 * DAY;

const forgetReplies: Sweep = {
  name: 'forget-replies',
  every: 'hour',
  run: ({ db, now }) => deleteRepliesBefore(db, new Date(now - KEPT_FOR)),
};

export const replayJobs = [forgetReplies];
