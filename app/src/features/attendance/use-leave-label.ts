import type { LeaveKind, LeavePart } from '@standup/domain/vocabulary';
import { useAttendanceStrings } from './strings.ts';

/** Formats leave as "Sick leave" or "Annual leave · Morning off". */
export function useLeaveLabel() {
  const t = useAttendanceStrings();
  return ({ kind, part }: { kind: LeaveKind; part: LeavePart }): string =>
    part === 'full' ? t(kind) : `${t(kind)} · ${t(`${part}Off`)}`;
}
