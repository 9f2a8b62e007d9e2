import type { Me } from '@standup/contract/me';

/** The teams that the user leads, followed by the user's own team if it shares. */
export function listFeedTeams({ ledTeams, team }: Me): Me['ledTeams'] {
  const isOwnTeamLed = ledTeams.some(({ id }) => id === team?.id);
  return team?.shares && !isOwnTeamLed ? [...ledTeams, team] : ledTeams;
}
