import type { OpenBlocker } from '@standup/contract/blockers';
import { leads } from '@standup/domain/permissions';
import { DAY, type Instant } from '@standup/domain/time';
import { listOwnOpenBlockers, listTeamOpenBlockers } from '../../blockers/service.ts';
import type { Answer, AnswerRequest } from './request.ts';
import {
  formatAmount,
  formatCount,
  formatList,
  formatWithDetails,
  NAME_NOT_FOUND,
} from './wording.ts';

/** `subject` includes the verb, as in "You have". */
function formatBlockerList(subject: string, items: string[]): string[] {
  return formatList(`${subject} ${formatAmount(items.length, 'open blocker')}`, items);
}

function formatBlocker({ text, raisedAt }: OpenBlocker, now: Instant): string {
  const ageInDays = Math.floor((now - Date.parse(raisedAt)) / DAY);
  return formatWithDetails(text, [ageInDays > 0 && formatCount(ageInDays, 'day')]);
}

async function describeOwnBlockers({ scope, has }: AnswerRequest): Promise<Answer> {
  const blockers = await listOwnOpenBlockers(scope);
  const items = blockers.map((blocker) => formatBlocker(blocker, scope.now));
  const lines = formatBlockerList('You have', items);
  if (has('who', 'team', 'person', 'we')) lines.push("The team's list is only for your lead.");
  return { lines, link: { screen: 'Blockers', params: { of: 'me' } } };
}

async function describeMemberBlockers({ scope, namedPeople }: AnswerRequest): Promise<Answer> {
  const people = namedPeople.filter(({ teamId }) => leads(scope.actor, teamId));
  if (!people[0]) return { lines: [NAME_NOT_FOUND] };

  const lines: string[] = [];
  for (const { id, name, teamId } of people) {
    const teamBlockers = await listTeamOpenBlockers(scope, teamId);
    const blockers = teamBlockers.filter(({ person }) => person.id === id);
    const items = blockers.map((blocker) => formatBlocker(blocker, scope.now));
    lines.push(...formatBlockerList(`${name} has`, items));
  }
  return { lines, link: { screen: 'Blockers', params: { of: people[0].teamId } } };
}

export async function answerOpenBlockers(request: AnswerRequest): Promise<Answer> {
  const { scope, has } = request;
  const ledTeams = request.teams.filter(({ id }) => leads(scope.actor, id));
  const isAboutSelf = has('self') && !has('who', 'team', 'person');
  if (!ledTeams[0] || isAboutSelf) return describeOwnBlockers(request);
  if (has('person')) return describeMemberBlockers(request);

  const lines: string[] = [];
  for (const { id, name } of ledTeams) {
    const blockers = await listTeamOpenBlockers(scope, id);
    const items = blockers.map(
      (blocker) => `${blocker.person.name}: ${formatBlocker(blocker, scope.now)}`,
    );
    lines.push(...formatBlockerList(`${name} has`, items));
  }
  return { lines, link: { screen: 'Blockers', params: { of: ledTeams[0].id } } };
}
