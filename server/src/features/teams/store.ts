import type { Db } from '../../db/database.ts';

export function insertTeam(db: Db, orgId: string, name: string) {
  return db
    .insertInto('teams')
    .values({ org_id: orgId, name })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function saveLead(db: Db, teamId: string, leadId: string | null): Promise<void> {
  await db.updateTable('teams').set({ lead_id: leadId }).where('id', '=', teamId).execute();
}

export async function saveSharing(db: Db, teamId: string, shares: boolean): Promise<void> {
  await db.updateTable('teams').set({ shares }).where('id', '=', teamId).execute();
}
