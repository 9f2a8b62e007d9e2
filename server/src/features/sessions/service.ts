import { DAY, HOUR } from '@standup/domain/time';
import type { Actor } from '../../http/context.ts';
import { isSameSecret, keyedHash } from '../../keys.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope, Settings } from '../../services.ts';
import { findSession, insertSession, touchSession } from './store.ts';

export const SESSION_LIFETIME = 90 * DAY;
const IDLE_LIFETIME = 30 * DAY;
// Recording every request would turn each poll into a write.
const LAST_SEEN_PRECISION = HOUR;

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
  const [session] = await findSession(db, { sessionId });
  if (!session) throw signInRequired();

  const { deactivated, createdAt, lastSeenAt, ...person } = session;
  if (deactivated)
    throw new Refusal(401, 'ACCOUNT_DEACTIVATED', 'This account has been deactivated');
  const idle = now - lastSeenAt.getTime();
  if (idle >= IDLE_LIFETIME || now - createdAt.getTime() >= SESSION_LIFETIME)
    throw signInRequired();
  if (idle >= LAST_SEEN_PRECISION) await touchSession(db, sessionId, new Date(now));
  return { ...person, sessionId };
}
