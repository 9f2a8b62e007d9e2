import { transact } from '../../db/transaction.ts';
import { enqueue, type Job, type Sweep } from '../../jobs/job.ts';
import { inBatches } from '../attendance/settle.ts';
import { deliverDueReminders, sendReminderEmail } from './service.ts';
import { deleteDueEmails, listDueUserIds, type Reminder } from './store.ts';

export const reminderSweep: Sweep = {
  name: 'deliver-reminders',
  every: 'minute',
  async run(scope) {
    for (const userIds of inBatches(await listDueUserIds(scope.db, scope.now))) {
      // A failed batch stays due for the next run, and must not block the batches after it.
      await deliverDueReminders(scope, userIds).catch((error: Error) =>
        scope.logger.error(
          { userCount: userIds.length, stack: error.stack },
          'A reminder batch failed',
        ),
      );
    }
  },
};

const emailJob: Job<Reminder> = {
  name: 'send-reminder-email',
  maxAttempts: 5,
  run: sendReminderEmail,
};

const emailSweep: Sweep = {
  name: 'enqueue-reminder-emails',
  every: 'minute',
  run: (outerScope) =>
    transact(outerScope, async (scope) =>
      enqueue(scope, emailJob, await deleteDueEmails(scope.db, scope.now)),
    ),
};

export const reminderJobs = [reminderSweep, emailSweep, emailJob];
