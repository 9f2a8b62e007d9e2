import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { createLocationAsAdmin, removeLocation, updateLocation } from './service.ts';
import { findLocations } from './store.ts';

export const locations = {
  list: signedIn.locations.list.handler(async ({ context: { db, actor } }) => ({
    items: await findLocations(db, actor.orgId),
  })),
  create: signedIn.locations.create.handler(({ context, input }) =>
    createLocationAsAdmin(context, input),
  ),
  update: signedIn.locations.update.handler(({ context, input: { id, ...fields } }) =>
    updateLocation(context, id, fields),
  ),
  remove: signedIn.locations.remove.handler(async ({ context, input }) => {
    await removeLocation(context, input.id);
    return DONE;
  }),
};
