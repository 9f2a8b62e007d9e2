import { signedIn } from '../../http/implement.ts';
import { reachable } from '../../refusal.ts';
import { findProfile } from './store.ts';

export const me = {
  get: signedIn.me.get.handler(async ({ context: { db, actor } }) => {
    const [profile] = await findProfile(db, { userId: actor.id });
    return reachable(profile);
  }),
};
