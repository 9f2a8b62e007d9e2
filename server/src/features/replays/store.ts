import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { type Params, prepared } from '../../db/prepared.ts';

interface Write {
  userId: string;
  writeId: string;
}

export const findReply = prepared((db, p: Params<Write>) =>
  db
    .selectFrom('replies')
    .select(['action', 'reply'])
    .where('user_id', '=', p.userId)
    .where('write_id', '=', p.writeId),
);

export const insertReply = prepared(
  (db, p: Params<Write & { action: string; reply: string; now: Date }>) =>
    db.insertInto('replies').values({
      user_id: p.userId,
      write_id: p.writeId,
      action: p.action,
      reply: sql`${p.reply}::json`,
      created_at: p.now,
    }),
);

export async function deleteRepliesBefore(db: Db, cutoff: Date): Promise<void> {
  await db.deleteFrom('replies').where('created_at', '<', cutoff).execute();
}
