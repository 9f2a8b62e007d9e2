import type { CalendarDate } from '@standup/domain/calendar-date';
import type { WallTime } from '@standup/domain/time';
import type { InferResult } from 'kysely';
import type { Db } from '../../db/database.ts';
import { epochMs } from '../../db/expressions.ts';

const DEFAULT_SEND_TIME = '10:00';

/** Teams that have an active lead, with default settings where the lead has stored none. */
function selectDigestTeams(db: Db) {
  return db
    .selectFrom('teams')
    .innerJoin('users as lead', 'lead.id', 'teams.lead_id')
    .innerJoin('organisations', 'organisations.id', 'teams.org_id')
    .leftJoin('locations', 'locations.id', 'lead.location_id')
    .leftJoin('digest_settings as digest', 'digest.team_id', 'teams.id')
    .select((eb) => [
      'teams.id',
      'teams.org_id as orgId',
      'teams.name',
      'teams.shares',
      'lead.id as leadId',
      'lead.email as leadEmail',
      eb.fn.coalesce('locations.timezone', 'organisations.timezone').as('timezone'),
      eb.fn.coalesce('digest.send_time', eb.val(DEFAULT_SEND_TIME)).as('sendTime'),
      eb.fn.coalesce('digest.email_enabled', eb.lit(false)).as('emailEnabled'),
      eb.fn.coalesce('digest.chat_enabled', eb.lit(false)).as('chatEnabled'),
      'digest.webhook_host as webhookHost',
      'digest.encrypted_webhook_url as encryptedWebhookUrl',
      epochMs(eb.ref('digest.scheduled_at')).as('scheduledAt'),
      'digest.claimed_date as claimedDate',
    ])
    .where('lead.active', '=', true);
}
export type DigestTeam = InferResult<ReturnType<typeof selectDigestTeams>>[number];

export function findDigestTeam(db: Db, teamId: string): Promise<DigestTeam | undefined> {
  return selectDigestTeams(db).where('teams.id', '=', teamId).executeTakeFirst();
}

export function findEnabledDigestTeams(db: Db): Promise<DigestTeam[]> {
  return selectDigestTeams(db)
    .where((eb) => eb('digest.email_enabled', '=', true).or('digest.chat_enabled', '=', true))
    .execute();
}

/** Creates the team's row if it has none, and locks it until the transaction ends. */
export async function lockDigestSettings(db: Db, teamId: string, now: Date): Promise<void> {
  await db
    .insertInto('digest_settings')
    .values({
      team_id: teamId,
      send_time: DEFAULT_SEND_TIME,
      email_enabled: false,
      chat_enabled: false,
      scheduled_at: now,
    })
    .onConflict((conflict) => conflict.column('team_id').doUpdateSet({ team_id: teamId }))
    .execute();
}

interface StoredSettings {
  sendTime: WallTime;
  emailEnabled: boolean;
  chatEnabled: boolean;
  webhookHost: string | null;
  encryptedWebhookUrl: string | null;
  scheduledAt: Date;
}

/** Leaves the columns of undefined fields unchanged. */
export async function saveDigestSettings(
  db: Db,
  teamId: string,
  changes: Partial<StoredSettings>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db
    .updateTable('digest_settings')
    .set({
      send_time: changes.sendTime,
      email_enabled: changes.emailEnabled,
      chat_enabled: changes.chatEnabled,
      webhook_host: changes.webhookHost,
      encrypted_webhook_url: changes.encryptedWebhookUrl,
      scheduled_at: changes.scheduledAt,
    })
    .where('team_id', '=', teamId)
    .execute();
}

/** True for exactly one caller per team and date, however many servers run the sweep. */
export async function claimDigestDate(
  db: Db,
  teamId: string,
  date: CalendarDate,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('digest_settings')
    .set({ claimed_date: date })
    .where('team_id', '=', teamId)
    .where((eb) => eb('claimed_date', 'is', null).or('claimed_date', '<', date))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
