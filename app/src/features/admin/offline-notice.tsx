import CloudOff from '@lucide/icons/icons/cloud-off';
import { useOnline } from '../../data/reachability.ts';
import { Notice } from '../../ui/states.tsx';
import { useAdminStrings } from './strings.ts';

/** Admin writes are never queued, unlike those that the offline banner refers to. */
export function OfflineNotice() {
  const t = useAdminStrings();
  return useOnline() ? null : <Notice icon={CloudOff} message={t('offline')} />;
}
