import type { Caller } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { startSession } from '../sessions/service.ts';
import { findAccount } from './find-account.ts';
import { attempt, clearFailures } from './lock.ts';
import { isRightPassword } from './passwords.ts';

type SignInScope = Scope & { caller: Caller };

const noAccount = () =>
  new Refusal(401, 'NO_ACCOUNT', 'No account for this address. Ask your organisation admin.');
const wrongPassword = () => new Refusal(401, 'WRONG_PASSWORD', 'That password is not right');

async function completeSignIn(scope: SignInScope, userId: string, cookie: boolean) {
  await clearFailures(scope, userId);
  const token = await startSession(scope, userId, scope.caller.userAgent);
  if (!cookie) return { token };
  scope.caller.setSessionCookie(token);
  return {};
}

export async function signInWithPassword(
  scope: SignInScope,
  { identifier, password, cookie }: { identifier: string; password: string; cookie: boolean },
) {
  const account = await findAccount(scope.db, identifier);
  if (!account) throw noAccount();
  await attempt(
    scope,
    account.id,
    (_, { passwordHash }) => isRightPassword(passwordHash, password),
    wrongPassword,
  );
  return completeSignIn(scope, account.id, cookie);
}
