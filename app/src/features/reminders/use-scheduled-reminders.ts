import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { useSession } from '../../data/session.ts';
import type { LocalReminder, LocalReminders } from '../../device/local-reminders.ts';
import { useToday } from '../home/use-today.ts';
import { useStrings } from './strings.ts';
import { listUpcomingReminders, type UpcomingReminder } from './upcoming-reminders.ts';
import { useReminderPermission } from './use-reminder-permission.ts';

/** Keeps the phone's scheduled notifications equal to the cached schedule, and clears them at sign-out. */
export function useScheduledReminders(localReminders: LocalReminders): void {
  const t = useStrings();
  const session = useSession();
  const { accounts } = useAccounts();
  const { permission } = useReminderPermission();
  const { data: today } = useToday();
  const schedule = today?.schedule;
  const hasQueuedPost = today?.unsent !== undefined && !today.unsent.failure?.refused;
  const postedDate = today?.update || hasQueuedPost ? today.workDate : null;

  function toLocalReminder({ date, remindAt, deadlineTime }: UpcomingReminder): LocalReminder {
    const clockOffset = session.now() - Date.now();
    return {
      id: `reminder-${date}`,
      triggerAt: remindAt - clockOffset,
      title: t('title'),
      body: deadlineTime ? t('beforeDeadline', { time: deadlineTime }) : t('afterDeadline'),
    };
  }

  const reconcileReminders = useEffectEvent(async () => {
    if (!schedule || permission !== 'granted') return;
    const reminders = listUpcomingReminders(schedule, postedDate, session.now());
    await localReminders.replaceScheduled(reminders.map(toLocalReminder));
    if (postedDate) await localReminders.dismissDelivered();
  });

  useEffect(() => {
    void reconcileReminders();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void reconcileReminders();
    });
  }, [schedule, postedDate, permission]);

  // Not an unmount cleanup: Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      accounts.subscribe(() => {
        if (accounts.snapshot().session) return;
        void localReminders.replaceScheduled([]);
        void localReminders.dismissDelivered();
      }),
    [accounts, localReminders],
  );
}
