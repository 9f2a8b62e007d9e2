import { startSession } from '../src/features/sessions/service.ts';
import type { TestServer } from './test-server.ts';
import { createApiClient, PASSWORD } from './test-user.ts';

let phoneCount = 0;

/** A distinct, valid British mobile number on each call. */
function createPhoneNumber(): string {
  return `+447400${String(123_000 + phoneCount++)}`;
}

/** Creates an organisation with an admin, and a member who has a password and a phone number. */
export async function createAccounts(server: TestServer, memberFields = {}) {
  const phone = createPhoneNumber();
  const { member, admin, orgId } = await server.createOrganisation({
    member: { password: PASSWORD, phone, ...memberFields },
    admin: { role: 'admin' },
  });
  return { member: { ...member, phone }, admin, orgId };
}

/** Moves the stopped clock without running the sweeps. */
export function advanceClock(server: TestServer, durationMs: number): void {
  server.clock.stoppedAt = server.clock.now() + durationMs;
}

/** Resolves to the error's `code`, or to `OK` if `request` succeeds. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'OK',
    (error) => error.code,
  );
}

/** Sends `requestCount` requests in parallel and counts each outcome. */
export async function countOutcomes(requestCount: number, sendRequest: () => Promise<unknown>) {
  const requests = Array.from({ length: requestCount }, () => getOutcome(sendRequest()));
  const counts = {};
  for (const outcome of await Promise.all(requests)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function sendWrongPasswords(server: TestServer, user, attemptCount: number) {
  const { signIn } = createApiClient(server.url);
  return countOutcomes(attemptCount, () =>
    signIn.password({ identifier: user.email, password: 'wrong' }),
  );
}

export function listAuditEvents(server: TestServer, subject) {
  return server.db
    .selectFrom('audit_events')
    .select(['action', 'actor_id as actorId'])
    .where('subject_id', '=', subject.id)
    .orderBy('id')
    .execute();
}

/** Returns a client with a session of its own, which is never renewed. */
export async function openDeviceSession(server: TestServer, user, userAgent = 'test') {
  const token = await startSession(server.createScope(), user.id, userAgent);
  return createApiClient(server.url, () => token);
}
