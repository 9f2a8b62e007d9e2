import { randomInt } from 'node:crypto';
import { keyedHash } from '../../keys.ts';
import type { Scope, Settings } from '../../services.ts';
import { saveRecoveryCodeHashes } from './store.ts';

const CODE_COUNT = 10;
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;
// Omits 0, 1, i, l and o, which are confused in print.
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';

function createGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

function createRecoveryCode(): string {
  return Array.from({ length: GROUP_COUNT }, createGroup).join('-');
}

export function hashRecoveryCode(settings: Settings, userId: string, code: string): string {
  return keyedHash(settings, 'recovery-code', `${userId}:${code.replaceAll('-', '')}`);
}

/** Replaces the user's recovery codes. The result is the only plaintext copy. */
export async function issueRecoveryCodes({ db, settings }: Scope, userId: string) {
  const recoveryCodes = Array.from({ length: CODE_COUNT }, createRecoveryCode);
  const hashes = recoveryCodes.map((code) => hashRecoveryCode(settings, userId, code));
  await saveRecoveryCodeHashes(db, userId, hashes);
  return { recoveryCodes };
}
