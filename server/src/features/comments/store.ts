import type { Db } from '../../db/database.ts';

export function insertComment(
  db: Db,
  comment: { id: string; updateId: string; authorId: string; body: string },
  now: Date,
) {
  return db
    .insertInto('comments')
    .values({
      id: comment.id,
      update_id: comment.updateId,
      author_id: comment.authorId,
      body: comment.body,
      created_at: now,
    })
    .returning((eb) =>
      eb
        .selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'author_id')
        .$asScalar()
        .$notNull()
        .as('authorName'),
    )
    .executeTakeFirstOrThrow();
}
