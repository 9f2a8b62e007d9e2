import type { Plan } from '@standup/domain/vocabulary';
import type { Db } from '../../db/database.ts';

export interface NewOrganisation {
  name: string;
  plan: Plan;
  timezone: string;
  cutoffMinutes?: number;
  holidayCountry?: string | null;
  holidayRegion?: string | null;
}

export function insertOrganisation(db: Db, organisation: NewOrganisation, now: Date) {
  return db
    .insertInto('organisations')
    .values({
      name: organisation.name,
      plan: organisation.plan,
      timezone: organisation.timezone,
      cutoff_minutes: organisation.cutoffMinutes,
      holiday_country: organisation.holidayCountry,
      holiday_region: organisation.holidayRegion,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}
