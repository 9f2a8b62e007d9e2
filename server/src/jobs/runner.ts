import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Database } from '../db/database.ts';
import { beginScope, type Services } from '../services.ts';
import type { Sweep } from './job.ts';
import { jobs, sweeps } from './job-list.ts';

const CRON = { minute: '* * * * *', hour: '7 * * * *' };

/** A sweep that fails is not retried, since its next run finds the same work. */
async function runSweep(services: Services, sweep: Sweep): Promise<void> {
  try {
    await sweep.run(beginScope(services));
  } catch (error) {
    services.logger.error({ sweep: sweep.name, stack: (error as Error).stack }, 'A sweep failed');
  }
}

export async function runSweeps(services: Services): Promise<void> {
  for (const sweep of sweeps) await runSweep(services, sweep);
}

export function workerOptions(services: Services, { jobPool }: Database) {
  const taskList: TaskList = {};
  for (const sweep of sweeps) taskList[sweep.name] = () => runSweep(services, sweep);
  for (const job of jobs) {
    taskList[job.name] = (payload, { job: queued }) =>
      job.run(beginScope(services), payload, { isLast: queued.attempts >= queued.max_attempts });
  }
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') services.logger.warn(message);
  });
  return { pgPool: jobPool, taskList, logger, noHandleSignals: true };
}

export function startJobs(services: Services, database: Database) {
  const parsedCronItems = parseCronItems(
    sweeps.map(({ name, every }) => ({
      task: name,
      match: CRON[every],
      options: { maxAttempts: 1, jobKey: name },
    })),
  );
  return run({ ...workerOptions(services, database), parsedCronItems, concurrency: 4 });
}
