import type { Scope } from '../../services.ts';
import { updateRolesFromLeadership } from './store.ts';

/** Sets the role of each non-admin to `lead` if they lead a team, and to `member` otherwise. */
export function syncRoles({ db }: Scope, userIds: string[]): Promise<void> {
  return updateRolesFromLeadership(db, userIds);
}
