import type { TestServer } from '../test-server.ts';

export const SIGNED_IN = ['owner', 'teammate', 'lead', 'otherLead', 'admin', 'otherAdmin'];
export const ANYONE = ['stranger', ...SIGNED_IN];
/** For routes that act on the caller's own organisation and name no record of ours. */
export const ADMINS = ['admin', 'otherAdmin'];

/** In every field of the owner's update, so that a leak through any route shows. */
export const PRIVATE_WORD = 'quetzalcoatl';

/** Two organisations, in the first of which `owner` has posted today. */
export async function buildWorld(server: TestServer) {
  const { otherAdmin } = await server.organisation({ otherAdmin: { role: 'admin' } });
  const ours = await server.organisation({
    owner: {},
    teammate: {},
    lead: { role: 'lead' },
    otherLead: { role: 'lead', team: 'Other' },
    admin: { role: 'admin', team: null },
  });
  server.clock.stoppedAt = Date.parse('2027-01-12T09:10:00Z');
  const posted = await ours.owner.post({
    finished: PRIVATE_WORD,
    next: PRIVATE_WORD,
    blockers: PRIVATE_WORD,
  });
  const update = await ours.owner.api.updates.get({ id: posted.id });
  return { ...ours, otherAdmin, server, update };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

/**
 * For each route, by its name in the contract: who succeeds. Everyone else must be refused.
 * `input` runs before each call, so it can create what the call uses up.
 */
export type AccessRules = Record<
  string,
  { allowed: string[]; input?: (world: World, caller: World['owner']) => unknown }
>;
