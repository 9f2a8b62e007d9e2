import { decryptText, encryptText } from '../../keys.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { hashRecoveryCode } from './recovery-codes.ts';
import {
  lockSecret,
  saveLastUsedStep,
  saveRecoveryCodeHashes,
  type StoredSecret,
} from './store.ts';
import { findTotpStep } from './totp.ts';

// A key per user, so that a ciphertext copied to another user's row does not decrypt.
const getKeyPurpose = (userId: string) => `totp-secret:${userId}`;

export function encryptTotpKey({ settings }: Scope, userId: string, key: string): string {
  return encryptText(settings, getKeyPurpose(userId), key);
}

function decryptTotpKey({ settings, logger }: Scope, { userId, encryptedSecret }: StoredSecret) {
  try {
    return decryptText(settings, getKeyPurpose(userId), encryptedSecret);
  } catch {
    logger.warn({ userId }, 'A TOTP secret does not decrypt with the current SECRET');
    const message =
      'Your two-step codes no longer work. Ask your organisation admin to reset two-step.';
    throw new Refusal(409, 'TWO_STEP_UNREADABLE', message);
  }
}

export async function consumeTotpCode(
  scope: Scope,
  secret: StoredSecret,
  code: string,
): Promise<boolean> {
  const key = decryptTotpKey(scope, secret);
  const step = findTotpStep({ key, code, now: scope.now, lastUsedStep: secret.lastUsedStep });
  if (step === null) return false;
  await saveLastUsedStep(scope.db, secret.userId, step);
  return true;
}

async function consumeRecoveryCode(
  { db, settings }: Scope,
  { userId, recoveryCodeHashes }: StoredSecret,
  code: string,
): Promise<boolean> {
  const codeHash = hashRecoveryCode(settings, userId, code);
  if (!recoveryCodeHashes.includes(codeHash)) return false;
  const remainingHashes = recoveryCodeHashes.filter((hash) => hash !== codeHash);
  await saveRecoveryCodeHashes(db, userId, remainingHashes);
  return true;
}

/** Accepts a TOTP code or a recovery code, each at most once. Call this in a transaction. */
export async function consumeTwoStepCode(
  scope: Scope,
  userId: string,
  code: string,
): Promise<boolean> {
  const secret = await lockSecret(scope.db, userId);
  if (!secret?.enabled) return false;
  return (await consumeTotpCode(scope, secret, code)) || consumeRecoveryCode(scope, secret, code);
}
