import { checkReminder } from '@standup/domain/reminder-check';
import { MINUTE } from '@standup/domain/time';
import type { Scope } from '../../services.ts';
import { withPeopleLocked } from '../attendance/service.ts';
import { deliverNotices } from '../notifications/service.ts';
import { datesAround, scheduleOf } from '../schedules/service.ts';
import {
  findRecipients,
  insertPendingEmails,
  isReminderUnread,
  lockDueUserIds,
  type Reminder,
  saveReminderStates,
} from './store.ts';

const EMAIL_DELAY = 15 * MINUTE;

async function loadReminderChecks({ db, now }: Scope, userIds: string[]) {
  const rows = await findRecipients(db, { userIds, ...datesAround(now) });
  return rows.map((row) => {
    const { workDate, ...check } = checkReminder(scheduleOf(row), now);
    return { date: workDate, ...row, ...check };
  });
}

/** Notifies those of `userIds` whose reminder is due, and stores when to check each user again. */
export function deliverDueReminders(outerScope: Scope, userIds: string[]): Promise<void> {
  return withPeopleLocked(outerScope, userIds, async (scope) => {
    const { db, now } = scope;
    const checks = await loadReminderChecks(scope, await lockDueUserIds(db, userIds, now));
    const dueReminders = checks.filter(({ isReminderDue }) => isReminderDue);

    await deliverNotices(
      scope,
      dueReminders.map(({ userId, date }) => ({
        kind: 'reminder',
        userId,
        subjectId: userId,
        date,
      })),
    );
    await insertPendingEmails(
      db,
      dueReminders.filter(({ isEmailEnabled }) => isEmailEnabled),
      now + EMAIL_DELAY,
    );
    await saveReminderStates(
      db,
      checks.map((check) =>
        check.isReminderDue ? { ...check, lastRemindedDate: check.date } : check,
      ),
    );
  });
}

function formatEmailText(name: string, publicUrl: string): string {
  return [
    `Hello ${name},`,
    `You have not posted today's update yet. Post it here:\n${publicUrl}/compose`,
    `You can turn these e-mails off in Settings:\n${publicUrl}/settings`,
  ].join('\n\n');
}

/** Checks every condition at the time of sending, because a job can wait or be retried. */
export async function sendReminderEmail(scope: Scope, reminder: Reminder): Promise<void> {
  const { db, codeSender, settings } = scope;
  const [check] = await loadReminderChecks(scope, [reminder.userId]);
  if (!check?.email || !check.isEmailEnabled) return;
  if (check.date !== reminder.date || !check.isPostExpected) return;
  if (!(await isReminderUnread(db, reminder))) return;

  await codeSender.sendEmail?.(
    check.email,
    formatEmailText(check.name, settings.publicUrl),
    'Time to post your update',
  );
}
