import { LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { id, text } from './fields.ts';
import { date, instant, localTime, named } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

const auditEntry = v.object({
  id: v.string(),
  /** A stable name, such as `person.deactivated`. */
  action: v.string(),
  summary: v.string(),
  /** Null for a server command. */
  actor: v.nullable(named),
  createdAt: instant,
  /** `createdAt` in the organisation's time zone. */
  date,
  time: localTime,
});
export type AuditEntry = v.InferOutput<typeof auditEntry>;

const auditFilter = v.object({
  /** Each word must occur in the summary. */
  search: v.optional(text(LIMITS.name)),
  actorId: v.optional(id),
  subjectId: v.optional(id),
  /** The id of the previous page's last entry. */
  before: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}$/, 'Use the id of an audit entry'))),
});
export type AuditFilter = v.InferOutput<typeof auditFilter>;

export const audit = {
  list: route('GET', '/api/audit', 'The audit log, newest first', ADMIN_ONLY)
    .input(auditFilter)
    .output(v.object({ items: v.array(auditEntry), more: v.boolean(), timezone: v.string() })),
};
