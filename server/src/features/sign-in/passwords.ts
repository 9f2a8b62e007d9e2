import { hash, verify } from '@node-rs/argon2';
import { lengthOf, LIMITS } from '@standup/domain/limits';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { savePasswordHash } from './store.ts';

// Keyboards differ in how they compose accented letters.
const normalised = (password: string) => password.normalize('NFKC');

async function isCommon(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return dictionary['passwords-common'].includes(password.toLowerCase());
}

export async function setPassword({ db }: Scope, userId: string, password: string): Promise<void> {
  const { shortestPassword, longestPassword } = LIMITS;
  if (lengthOf(password) < shortestPassword || lengthOf(password) > longestPassword) {
    throw invalidField('password', `Use ${shortestPassword} to ${longestPassword} characters`);
  }
  if (await isCommon(password))
    throw invalidField('password', 'That password is too common. Choose another.');
  // The library's defaults are Argon2id with 19 MiB and two passes.
  await savePasswordHash(db, userId, await hash(normalised(password)));
}

export async function isRightPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  return passwordHash !== null && verify(passwordHash, normalised(password));
}
