import type { Me } from '@standup/contract/me';

/** The route parameter `of`: `me`, `organisation` or a team's id. */
export type AttendanceScope = string;

export const OWN_SCOPE = 'me';
export const ORGANISATION_SCOPE = 'organisation';

export function getDefaultScope({ ledTeams }: Me): AttendanceScope {
  return ledTeams[0]?.id ?? OWN_SCOPE;
}

export function getScopeTeamId(scope: AttendanceScope | undefined): string | undefined {
  return scope === OWN_SCOPE || scope === ORGANISATION_SCOPE ? undefined : scope;
}
