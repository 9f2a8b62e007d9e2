import type { Scope } from '../../services.ts';
import { updateRolesFromLeadership, updateShiftFlags } from './store.ts';

/** Sets the role of each non-admin to `lead` if they lead a team, and to `member` otherwise. */
export function syncRoles({ db }: Scope, userIds: string[]): Promise<void> {
  return updateRolesFromLeadership(db, userIds);
}

/** Recomputes `users.has_shift`. Call it after writing these users' shifts. */
export function syncShiftFlags({ db }: Scope, userIds: string[]): Promise<void> {
  return updateShiftFlags(db, userIds);
}
