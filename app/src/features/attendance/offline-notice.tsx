import CloudOff from '@lucide/icons/icons/cloud-off';
import { useOnline } from '../../data/reachability.ts';
import { Notice } from '../../ui/states.tsx';
import { useAttendanceStrings } from './strings.ts';

/** Says why a screen's buttons are disabled: changes to attendance are never queued. */
export function OfflineNotice() {
  const t = useAttendanceStrings();
  return useOnline() ? null : <Notice icon={CloudOff} message={t('needsConnection')} />;
}
