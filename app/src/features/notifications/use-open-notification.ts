import type { Me } from '@standup/contract/me';
import type { Notification } from '@standup/contract/notifications';
import { useMe } from '../../data/use-me.ts';
import { isAdmin, isLead } from '../../navigation/feature.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { useToast } from '../../ui/toast.tsx';
import { type AttendanceScope, ORGANISATION_SCOPE, OWN_SCOPE } from '../attendance/scope.ts';
import { getDayParams } from '../timesheets/day-params.ts';
import { useStrings } from './strings.ts';

function findLedTeamId(me: Me, teamId: string | null): string | undefined {
  return me.ledTeams.find(({ id }) => id === teamId)?.id;
}

/** The narrowest list of leave that holds the subject's and that `me` can open. */
function getLeaveScope(me: Me, { subject, subjectTeamId }: Notification): AttendanceScope {
  if (subject?.id === me.id) return OWN_SCOPE;
  if (isAdmin(me)) return subjectTeamId ?? ORGANISATION_SCOPE;
  return findLedTeamId(me, subjectTeamId) ?? OWN_SCOPE;
}

/** Returns a function that opens what a notification is about. Updates open through `openUpdate`. */
export function useOpenNotification(openUpdate: (updateId: string) => void) {
  const t = useStrings();
  const me = useMe();
  const toast = useToast();
  const navigation = useNavigator();

  return (notification: Notification): void => {
    const { kind, updateId, date, subjectTeamId } = notification;
    switch (kind) {
      case 'comment':
        if (updateId) openUpdate(updateId);
        else toast({ message: t('updateUnavailable') });
        return;
      case 'reminder':
      case 'nudge':
        if (updateId) openUpdate(updateId);
        else navigation.navigate('Compose');
        return;
      case 'device_time_in_doubt':
        if (updateId) openUpdate(updateId);
        else if (isAdmin(me) || isLead(me)) navigation.push('DeviceTimes');
        return;
      case 'leave_entered':
      case 'leave_cancelled':
        navigation.push('Leave', { of: getLeaveScope(me, notification) });
        return;
      case 'day_corrected':
        if (date) navigation.push('PersonTimesheet', getDayParams(me.id, date));
        return;
      case 'digest_failed':
        if (isLead(me)) navigation.push('TeamSettings', { team: findLedTeamId(me, subjectTeamId) });
        return;
      case 'address_changed':
      case 'setup_link_issued':
        navigation.push('Settings');
        return;
      default:
        kind satisfies never;
    }
  };
}
