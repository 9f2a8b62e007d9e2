import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import type { Database } from '../db/database.ts';
import { beginScope, type Services } from '../services.ts';
import type { Sweep } from './job.ts';
import { jobs, sweeps } from './job-list.ts';

const CRON = { minute: '* * * * *', hour: '7 * * * *' };
// Lower runs first, so that 10,000 queued invitations do not delay a sweep.
const SWEEP_PRIORITY = -1;
const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 2000;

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

async function runQueueUntilAborted(
  services: Services,
  database: Database,
  signal: AbortSignal,
): Promise<void> {
  const parsedCronItems = parseCronItems(
    sweeps.map(({ name, every }) => ({
      task: name,
      match: CRON[every],
      options: { maxAttempts: 1, jobKey: name, priority: SWEEP_PRIORITY },
    })),
  );
  const aborted = once(signal, 'abort');

  // In a database outage graphile-worker can stop, or cache its failed first query and never
  // fetch a job again. A new runner recovers from both.
  while (!signal.aborted) {
    try {
      const runner = await run({
        ...workerOptions(services, database),
        parsedCronItems,
        concurrency: CONCURRENT_JOBS,
      });
      await Promise.race([runner.promise, once(runner.events, 'worker:getJob:error'), aborted]);
      await runner.stop();
    } catch (error) {
      services.logger.warn({ reason: (error as Error).message }, 'The job runner failed');
    }
    await Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), aborted]);
  }
}

export function startJobs(services: Services, database: Database) {
  const controller = new AbortController();
  const completion = runQueueUntilAborted(services, database, controller.signal);
  return {
    /** Resolves when the running jobs have finished. */
    stop(): Promise<void> {
      controller.abort();
      return completion;
    },
  };
}
