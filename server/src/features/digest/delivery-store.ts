import type { DigestChannel, DigestDelivery } from '@standup/contract/digest';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Db } from '../../db/database.ts';

export interface Delivery {
  id: string;
  teamId: string;
  channel: DigestChannel;
  date: CalendarDate;
  unsentMessages: string[];
}

export function insertDelivery(
  db: Db,
  { teamId, channel, date, unsentMessages }: Omit<Delivery, 'id'>,
) {
  return db
    .insertInto('digest_deliveries')
    .values({ team_id: teamId, channel, date, unsent_messages: unsentMessages })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findDelivery(db: Db, id: string): Promise<Delivery | undefined> {
  return db
    .selectFrom('digest_deliveries')
    .select(['id', 'team_id as teamId', 'channel', 'date', 'unsent_messages as unsentMessages'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function findLastDelivery(
  db: Db,
  teamId: string,
  channel: DigestChannel,
): Promise<DigestDelivery | null> {
  const delivery = await db
    .selectFrom('digest_deliveries')
    .select(['date', 'status', 'error'])
    .where('team_id', '=', teamId)
    .where('channel', '=', channel)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return delivery ?? null;
}

export async function saveUnsentMessages(db: Db, id: string, messages: string[]): Promise<void> {
  await db
    .updateTable('digest_deliveries')
    .set({ unsent_messages: messages })
    .where('id', '=', id)
    .execute();
}

export async function saveDeliveryStatus(
  db: Db,
  id: string,
  outcome: Pick<DigestDelivery, 'status' | 'error'>,
): Promise<void> {
  await db.updateTable('digest_deliveries').set(outcome).where('id', '=', id).execute();
}

export async function deleteDelivery(db: Db, id: string): Promise<void> {
  await db.deleteFrom('digest_deliveries').where('id', '=', id).execute();
}
