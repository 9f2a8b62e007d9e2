import type { RouteMeta } from '@standup/contract/route';
import type { FastifyRequest } from 'fastify';
import { authenticate, signInRequired } from '../features/sessions/service.ts';
import { Refusal } from '../refusal.ts';
import type { Scope } from '../services.ts';
import type { Actor } from './context.ts';
import { readSessionCookie } from './session-cookie.ts';

function tokenOf({ settings }: Scope, request: FastifyRequest): string {
  const { authorization, cookie, origin } = request.headers;
  const bearer = authorization && /^Bearer (.+)$/i.exec(authorization)?.[1];
  if (bearer) return bearer;

  const token = readSessionCookie(settings, cookie);
  if (!token) throw signInRequired();
  const fromOurPage =
    origin === settings.publicUrl || origin === `${request.protocol}://${request.host}`;
  if (request.method !== 'GET' && !fromOurPage) {
    throw new Refusal(403, 'WRONG_ORIGIN', `Open the app at ${settings.publicUrl}`);
  }
  return token;
}

/** Checks what the contract says of a route: session, role and plan. */
export async function admit(
  scope: Scope,
  request: FastifyRequest,
  route: RouteMeta,
): Promise<Actor> {
  const actor = await authenticate(scope, tokenOf(scope, request));
  // Tabs share one cookie, so a tab left open must not act for whoever signs in next.
  const expectedUser = request.headers['x-user-id'];
  if (expectedUser && expectedUser !== actor.id) throw signInRequired();
  if (route.access === 'admin' && actor.role !== 'admin') {
    throw new Refusal(403, 'ADMIN_ONLY', 'Only an organisation admin can do this');
  }
  if (route.pro && actor.plan !== 'pro') {
    throw new Refusal(403, 'NOT_IN_PLAN', "Your organisation's plan does not include this");
  }
  return actor;
}
