import { DAY, HOUR } from '@standup/domain/time';
import { parseUserAgent } from '@standup/domain/user-agent';
import type { Actor, ActorScope } from '../../http/context.ts';
import { isSameSecret, keyedHash } from '../../keys.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope, Settings } from '../../services.ts';
import {
  deleteSessionsCreatedBefore,
  deleteUserSessions,
  findActiveSessions,
  findSession,
  insertSession,
  markSessionsDeactivated,
  touchSession,
} from './store.ts';

export const SESSION_LIFETIME = 90 * DAY;
const IDLE_LIFETIME = 30 * DAY;
// Recording every request would turn each poll into a write.
const LAST_SEEN_PRECISION = HOUR;
// A device that reconnects within this time learns of the deactivation and clears its data.
const DEACTIVATED_SESSION_RETENTION = 365 * DAY;
const MAX_LISTED_SESSIONS = 100;

export const signInRequired = () => new Refusal(401, 'SIGN_IN_REQUIRED', 'Sign in to continue');

export const tokenFor = (settings: Settings, sessionId: string) =>
  `${sessionId}.${keyedHash(settings, 'session', sessionId)}`;

export async function startSession(
  { db, now, settings }: Scope,
  userId: string,
  userAgent: string,
): Promise<string> {
  const session = await insertSession(db, userId, userAgent, new Date(now));
  return tokenFor(settings, session.id);
}

export async function authenticate({ db, now, settings }: Scope, token: string): Promise<Actor> {
  const [sessionId = ''] = token.split('.', 1);
  if (!isSameSecret(token, tokenFor(settings, sessionId))) throw signInRequired();
  const session = await findSession(db, { sessionId });
  if (!session) throw signInRequired();

  if (session.deactivated)
    throw new Refusal(401, 'ACCOUNT_DEACTIVATED', 'This account has been deactivated');
  const idleMs = now - session.lastSeenAt;
  if (idleMs >= IDLE_LIFETIME || now - session.createdAt >= SESSION_LIFETIME)
    throw signInRequired();
  if (idleMs >= LAST_SEEN_PRECISION) await touchSession(db, { sessionId, now: new Date(now) });
  const { id, orgId, teamId, role, ledTeamIds, plan } = session;
  return { id, orgId, teamId, role, ledTeamIds, plan, sessionId };
}

/** The unexpired sessions of `userId`, most recently used first after the actor's own. */
export async function listSessions({ db, now, actor }: ActorScope, userId: string) {
  const rows = await findActiveSessions(db, {
    userId,
    createdAfter: new Date(now - SESSION_LIFETIME),
    lastSeenAfter: new Date(now - IDLE_LIFETIME),
    firstSessionId: actor.sessionId,
    limit: MAX_LISTED_SESSIONS,
  });
  const items = rows.map(({ id, userAgent, createdAt, lastSeenAt }) => ({
    id,
    ...parseUserAgent(userAgent),
    isCurrent: id === actor.sessionId,
    createdAt: createdAt.toISOString(),
    lastSeenAt: lastSeenAt.toISOString(),
  }));
  return { items, totalCount: rows[0]?.totalCount ?? 0 };
}

export function endOtherSessions({ db, actor }: ActorScope): Promise<void> {
  return deleteUserSessions(db, actor.id, actor.sessionId);
}

export function endAllSessions({ db }: Scope, userId: string): Promise<void> {
  return deleteUserSessions(db, userId, null);
}

/** The sessions stay ended after a reactivation, and answer `ACCOUNT_DEACTIVATED`. */
export function endSessionsOnDeactivation({ db }: Scope, userId: string): Promise<void> {
  return markSessionsDeactivated(db, userId);
}

export async function pruneSessions({ db, now }: Scope): Promise<void> {
  await deleteSessionsCreatedBefore(db, new Date(now - SESSION_LIFETIME), { deactivated: false });
  await deleteSessionsCreatedBefore(db, new Date(now - DEACTIVATED_SESSION_RETENTION), {
    deactivated: true,
  });
}
