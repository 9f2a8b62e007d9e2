import type { TestServer } from '../test-server.ts';
import type { TestUser } from '../test-user.ts';

export const SIGNED_IN = ['owner', 'teammate', 'lead', 'otherLead', 'admin', 'otherAdmin'];
export const ANYONE = ['anonymous', ...SIGNED_IN];
/** For routes that act on the caller's own organisation and take no record id. */
export const ADMINS = ['admin', 'otherAdmin'];

/** Stored in every field of the owner's update, so that a leak through any route is detected. */
export const PRIVATE_WORD = 'quetzalcoatl';

/** Creates two organisations. In the first, `owner` has posted today's update. */
export async function createAccessFixture(server: TestServer) {
  const { otherAdmin } = await server.createOrganisation({ otherAdmin: { role: 'admin' } });
  const organisation = await server.createOrganisation({
    owner: {},
    teammate: {},
    lead: { role: 'lead' },
    otherLead: { role: 'lead', team: 'Other' },
    admin: { role: 'admin', team: null },
  });
  server.clock.stoppedAt = Date.parse('2027-01-12T09:10:00Z');
  const { id } = await organisation.owner.postUpdate({
    finished: PRIVATE_WORD,
    next: PRIVATE_WORD,
    blockers: PRIVATE_WORD,
  });
  const update = await organisation.owner.api.updates.get({ id });
  return { ...organisation, otherAdmin, server, update };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

export interface AccessRule {
  /** The callers that get 200. Every other caller must get 401, 403 or 404. */
  allowed: string[];
  /** Runs before each request, so it can create a record that the request consumes. */
  getInput?: (fixture: AccessFixture, caller: TestUser) => unknown;
}

/** Keyed by the route's name in the contract, such as `updates.get`. */
export type AccessRules = Record<string, AccessRule>;
