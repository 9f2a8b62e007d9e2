import type { Scope } from '../../services.ts';
import { insertTeam, saveLead, saveSharing } from './store.ts';

export async function createTeam({ db }: Scope, orgId: string, name: string): Promise<string> {
  return (await insertTeam(db, orgId, name)).id;
}

export function appointLead({ db }: Scope, teamId: string, leadId: string): Promise<void> {
  return saveLead(db, teamId, leadId);
}

export function setSharing({ db }: Scope, teamId: string, shares: boolean): Promise<void> {
  return saveSharing(db, teamId, shares);
}
