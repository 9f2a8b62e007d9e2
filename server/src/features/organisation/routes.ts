import { signedIn } from '../../http/implement.ts';
import { getOverview, updateOrganisation } from './service.ts';
import { findSettings } from './store.ts';
import { listTimeZones } from './time-zones.ts';

export const organisation = {
  get: signedIn.organisation.get.handler(({ context: { db, actor } }) =>
    findSettings(db, actor.orgId),
  ),
  update: signedIn.organisation.update.handler(({ context, input }) =>
    updateOrganisation(context, input),
  ),
  overview: signedIn.organisation.overview.handler(({ context }) => getOverview(context)),
  timeZones: signedIn.organisation.timeZones.handler(({ context }) => ({
    items: listTimeZones(context.now),
  })),
};
