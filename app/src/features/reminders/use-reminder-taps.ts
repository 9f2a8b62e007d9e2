import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import type { LocalReminders } from '../../device/local-reminders.ts';
import { useToday } from '../home/use-today.ts';

/** On a tap on a reminder, opens today's update if there is one, and otherwise Compose. */
export function useReminderTaps(localReminders: LocalReminders): void {
  const navigation = use(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const { data: today, refetch } = useToday();

  const handleTap = useEffectEvent(async () => {
    if (today?.update) return linkTo(`/updates/${today.update.id}`);
    linkTo('/compose');

    // Compose opens without waiting for the network, though another device may have posted.
    const { data: home, isSuccess } = await refetch();
    const isComposeOpen = navigation?.getCurrentRoute()?.name === 'Compose';
    if (isSuccess && home?.update && isComposeOpen) linkTo(`/updates/${home.update.id}`);
  });

  useEffect(() => localReminders.subscribeToTaps(() => void handleTap()), [localReminders]);
}
