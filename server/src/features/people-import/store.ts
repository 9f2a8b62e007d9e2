import type { ImportRow } from '@standup/contract/people-import';
import type { Db } from '../../db/database.ts';
import { anyOf } from '../../db/expressions.ts';

/** The users of any organisation with a row's address, and those of `orgId` with its employee id. */
export function findExistingUsers(db: Db, orgId: string, rows: ImportRow[]) {
  const listValues = (field: 'email' | 'phone' | 'employeeId') =>
    rows.flatMap((row) => row[field] ?? []);
  const users = db
    .selectFrom('users')
    .select(['org_id as orgId', 'name', 'email', 'phone', 'employee_id as employeeId', 'active']);
  return users
    .where('email', '=', anyOf(listValues('email')))
    .union(users.where('phone', '=', anyOf(listValues('phone'))))
    .union(
      users.where('org_id', '=', orgId).where('employee_id', '=', anyOf(listValues('employeeId'))),
    )
    .execute();
}

export type ExistingUser = Awaited<ReturnType<typeof findExistingUsers>>[number];
