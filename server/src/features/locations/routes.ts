import { signedIn } from '../../http/implement.ts';
import { findLocations } from './store.ts';

export const locations = {
  list: signedIn.locations.list.handler(async ({ context: { db, actor } }) => ({
    items: await findLocations(db, actor.orgId),
  })),
};
