import Check from '@lucide/icons/icons/check';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { Badge } from '../../ui/badge.tsx';
import { useStrings } from './strings.ts';

const BADGE_PROPS = {
  saving: { icon: CloudUpload, tone: 'neutral' },
  saved: { icon: Check, tone: 'success' },
  waiting: { icon: CloudUpload, tone: 'warning' },
  notSaved: { icon: CircleAlert, tone: 'danger' },
} as const;

type SaveStatus = keyof typeof BADGE_PROPS;

interface SaveState {
  hasFailed: boolean;
  isUnsent: boolean;
  isOnline: boolean;
}

export function getSaveStatus({ hasFailed, isUnsent, isOnline }: SaveState): SaveStatus {
  if (hasFailed) return 'notSaved';
  if (!isUnsent) return 'saved';
  return isOnline ? 'saving' : 'waiting';
}

export function SaveBadge({ status }: { status: SaveStatus }) {
  const t = useStrings();
  return <Badge {...BADGE_PROPS[status]} label={t(status)} />;
}
