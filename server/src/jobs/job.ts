import { sql } from 'kysely';
import type { Scope } from '../services.ts';

/** Finds and does whatever has fallen due. It must be safe to repeat, and to run on two servers at once. */
export interface Sweep {
  name: string;
  every: 'minute' | 'hour';
  run(scope: Scope): Promise<void>;
}

/** Work that is queued with a transaction and retried when it throws, such as delivering a message. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  run(scope: Scope, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

export async function enqueue<Payload>(
  { db }: Scope,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: job.name,
    payload,
    max_attempts: job.maxAttempts,
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select spec from json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}) as spec
    ))`.execute(db);
}
