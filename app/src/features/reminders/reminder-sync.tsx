import { useDevice } from '../../device/device.ts';
import type { LocalReminders } from '../../device/local-reminders.ts';
import { useReminderTaps } from './use-reminder-taps.ts';
import { useScheduledReminders } from './use-scheduled-reminders.ts';

function PhoneReminderSync({ localReminders }: { localReminders: LocalReminders }) {
  useScheduledReminders(localReminders);
  useReminderTaps(localReminders);
  return null;
}

export function ReminderSync() {
  const { localReminders } = useDevice();
  return localReminders && <PhoneReminderSync localReminders={localReminders} />;
}
