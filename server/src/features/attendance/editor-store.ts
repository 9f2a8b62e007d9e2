import type { Db } from '../../db/database.ts';

export async function hasOtherAdmin(
  db: Db,
  admin: { id: string; orgId: string },
): Promise<boolean> {
  const otherAdmin = await db
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', admin.orgId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('id', '<>', admin.id)
    .limit(1)
    .executeTakeFirst();
  return otherAdmin !== undefined;
}
