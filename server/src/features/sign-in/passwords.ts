import { hash, verify } from '@node-rs/argon2';
import { newPassword } from '@standup/contract/sign-in';
import { isRepeatOrSequence } from '@standup/domain/password-pattern';
import * as v from 'valibot';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { savePasswordHash } from './store.ts';

// Keyboards differ in how they compose accented letters.
const normalisePassword = (password: string) => password.normalize('NFKC');

/** Most entries are below the minimum length, so an entry padded with digits also counts. */
async function isCommonPassword(password: string): Promise<boolean> {
  const { COMMON_PASSWORDS } = await import('./common-passwords.ts');
  const lowerCase = normalisePassword(password).trim().toLowerCase();
  if (isRepeatOrSequence(lowerCase)) return true;
  const withoutSuffix = lowerCase.replace(/[\d!?.@#$*]+$/, '');
  return COMMON_PASSWORDS.has(lowerCase) || COMMON_PASSWORDS.has(withoutSuffix);
}

export async function setPassword({ db }: Scope, userId: string, password: string): Promise<void> {
  const { issues } = v.safeParse(newPassword, password);
  if (issues) throw invalidField('password', issues[0].message);
  if (await isCommonPassword(password)) {
    throw invalidField('password', 'That password is too common. Choose another.');
  }
  // The library's defaults are Argon2id with 19 MiB and two passes.
  await savePasswordHash(db, userId, await hash(normalisePassword(password)));
}

/** Costs one Argon2 computation even if `passwordHash` is null, so that timing reveals neither case. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalisePassword(password));
  await hash(password);
  return false;
}
