import type { OrganisationSettings } from '@standup/contract/organisation';
import type { Plan } from '@standup/domain/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { isPastLastDay } from '../people/directory-store.ts';
import { isMissingLead } from '../teams/store.ts';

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

export function findSettings(db: Db, orgId: string): Promise<OrganisationSettings> {
  return db
    .selectFrom('organisations')
    .select([
      'name',
      'plan',
      'timezone',
      'holiday_country as holidayCountry',
      'holiday_region as holidayRegion',
      'cutoff_minutes as cutoffMinutes',
      'offline_allowance_minutes as offlineAllowanceMinutes',
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function saveSettings(
  db: Db,
  orgId: string,
  changes: Partial<OrganisationSettings>,
): Promise<void> {
  await db
    .updateTable('organisations')
    .set({
      name: changes.name,
      plan: changes.plan,
      timezone: changes.timezone,
      holiday_country: changes.holidayCountry,
      holiday_region: changes.holidayRegion,
      cutoff_minutes: changes.cutoffMinutes,
      offline_allowance_minutes: changes.offlineAllowanceMinutes,
      settings_saved: true,
    })
    .where('id', '=', orgId)
    .execute();
}

export const findOverview = prepared((db, params: Params<{ orgId: string }>) => {
  const countPeople = sql`select count(*) from users where org_id = ${params.orgId} and active`;
  const countTeams = sql`select count(*) from teams where org_id = ${params.orgId}`;
  return db
    .selectFrom('organisations')
    .select([
      'settings_saved as settingsSaved',
      sql<number>`(${countPeople})`.as('people'),
      sql<number>`(${countPeople} and ${isPastLastDay})`.as('pastLastDay'),
      sql<number>`(${countPeople} and team_id is null)`.as('noTeam'),
      sql<number>`(${countPeople} and not has_shift)`.as('noShift'),
      sql<number>`(${countTeams})`.as('teams'),
      sql<number>`(${countTeams} and lead_id is not null)`.as('ledTeams'),
      sql<number>`(${countTeams} and ${isMissingLead})`.as('noLead'),
      sql<number>`(select count(*) from locations where org_id = ${params.orgId})`.as('locations'),
    ])
    .where('id', '=', params.orgId);
});
