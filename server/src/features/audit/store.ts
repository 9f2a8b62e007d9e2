import type { Db } from '../../db/database.ts';

export interface AuditEvent {
  /** A stable name, such as `person.deactivated`. */
  action: `${string}.${string}`;
  summary: string;
  /** The person whom it concerns, if one. */
  subjectId?: string;
}

export async function insertAuditEvent(
  db: Db,
  actor: { id: string | null; orgId: string },
  { action, summary, subjectId }: AuditEvent,
  now: Date,
): Promise<void> {
  await db
    .insertInto('audit_events')
    .values({
      org_id: actor.orgId,
      actor_id: actor.id,
      subject_id: subjectId,
      action,
      summary,
      created_at: now,
    })
    .execute();
}
