import { randomBytes } from 'node:crypto';
import { formatSetupLink } from '@standup/domain/setup-link';
import { HOUR, MINUTE } from '@standup/domain/time';
import type { SignInTokenPurpose as Purpose } from '../../db/tables.ts';
import { keyedHash } from '../../keys.ts';
import type { Scope } from '../../services.ts';
import { invalidateCodes } from './code-store.ts';
import { lockCredentials } from './store.ts';
import { deleteToken, deleteUserTokens, findActiveTokenOwner, insertToken } from './token-store.ts';

const LIFETIMES: Record<Purpose, number> = { challenge: 10 * MINUTE, setup_link: 72 * HOUR };
const TOKEN_BYTES = 24;

/** Creates a single-use token. Only its keyed hash is stored. */
export async function createToken(
  { db, now, settings }: Scope,
  purpose: Purpose,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const tokenHash = keyedHash(settings, purpose, token);
  await insertToken(db, {
    tokenHash,
    userId,
    purpose,
    expiresAt: new Date(now + LIFETIMES[purpose]),
  });
  return token;
}

export function findTokenOwner({ db, now, settings }: Scope, purpose: Purpose, token: string) {
  return findActiveTokenOwner(db, keyedHash(settings, purpose, token), new Date(now));
}

export function consumeToken(
  { db, settings }: Scope,
  purpose: Purpose,
  token: string,
): Promise<boolean> {
  return deleteToken(db, keyedHash(settings, purpose, token));
}

/** Returns the link's URL. It replaces any earlier link of the user. */
export async function createSetupLink(scope: Scope, userId: string): Promise<string> {
  await lockCredentials(scope.db, userId);
  await deleteUserTokens(scope.db, userId, ['setup_link']);
  const token = await createToken(scope, 'setup_link', userId);
  return formatSetupLink({ serverUrl: scope.settings.publicUrl, token });
}

/** Revokes the user's one-time codes, two-step challenges and setup link. */
export async function revokeSignInSecrets({ db }: Scope, userId: string): Promise<void> {
  // Waits for an attempt in progress, whose challenge would otherwise survive.
  await lockCredentials(db, userId);
  await invalidateCodes(db, userId);
  await deleteUserTokens(db, userId, ['challenge', 'setup_link']);
}
