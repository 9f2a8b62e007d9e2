import type { DayPlan } from '@standup/domain/schedule';
import { sql } from 'kysely';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { subquery } from '../../db/expressions.ts';

export interface SharedPlan {
  scheduleKey: string;
  plan: DayPlan;
}

const isPlanOfStanding = sql<boolean>`shared_day_plans.org_id = standings.org_id
  and shared_day_plans.schedule_key = standings.schedule_key`;

/** A subquery on the outer `standings` row. */
export const sharedPlanDates = subquery
  .selectFrom('shared_day_plans')
  .select('date')
  .where(isPlanOfStanding);

export async function insertSharedPlans(db: Db, orgId: string, plans: SharedPlan[]): Promise<void> {
  if (plans.length === 0) return;
  const columns = ['org_id', 'date', 'schedule_key', 'plan'] as const;
  const rows = plans.map(({ scheduleKey, plan }) => ({
    org_id: orgId,
    date: plan.date,
    schedule_key: scheduleKey,
    plan,
  }));
  await buildBulkInsert(db, 'shared_day_plans', columns, rows).execute();
}

export async function deleteUnusedSharedPlans(db: Db): Promise<void> {
  await db
    .deleteFrom('shared_day_plans')
    .where(sql<boolean>`not exists (select from standings where ${isPlanOfStanding})`)
    .execute();
}
