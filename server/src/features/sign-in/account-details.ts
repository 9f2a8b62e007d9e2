import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { listRecipientChannels } from './channels.ts';
import { findAccountDetails } from './store.ts';

/** A user's addresses, sign-in methods and available channels. Throws 404 for an unknown `userId`. */
export async function getAccountDetails({ db, codeSender }: Scope, userId: string) {
  const account = reachable(await findAccountDetails(db, userId));
  return { ...account, channels: listRecipientChannels(codeSender, account) };
}

export type AccountDetails = Awaited<ReturnType<typeof getAccountDetails>>;
