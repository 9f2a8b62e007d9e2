import type { AssistantMessage } from '@standup/contract/assistant';
import { workDayAt } from '@standup/domain/work-day';
import { localDateAt } from '@standup/domain/zone';
import type { ActorScope } from '../../http/context.ts';
import { datesAround } from '../schedules/service.ts';
import { answerQuestion } from './answers/answer-question.ts';
import { loadUserSchedule } from './answers/request.ts';
import { parseQuestion, type Team } from './matcher/parse-question.ts';
import { findMessages, findTeams, insertMessage, type MessageRow } from './store.ts';
import { listSuggestions } from './suggestions.ts';

const PAGE_SIZE = 30;
const TEAM_NAME_WORD_COUNTS = [1, 2, 3, 4];

function presentMessage(row: MessageRow): AssistantMessage {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Every run of adjacent words in `text` that is short enough to be a team's name. */
function listTeamNameCandidates(text: string): string[] {
  const words = text.toLowerCase().split(/[\s,?!.'’]+/);
  return words.flatMap((_, index) =>
    TEAM_NAME_WORD_COUNTS.map((count) => words.slice(index, index + count).join(' ')),
  );
}

/** The actor's own and led teams. An admin also gets any team that `text` names. */
function listVisibleTeams({ db, actor }: ActorScope, text: string): Promise<Team[]> {
  const teamIds = actor.teamId ? [actor.teamId, ...actor.ledTeamIds] : actor.ledTeamIds;
  const teamNames = actor.role === 'admin' ? listTeamNameCandidates(text) : [];
  return findTeams(db, actor.orgId, teamIds, teamNames);
}

export async function askQuestion(
  scope: ActorScope,
  { id, text }: { id: string; text: string },
): Promise<AssistantMessage> {
  const { db, actor, now } = scope;
  const schedule = await loadUserSchedule(scope, actor.id, datesAround(now));
  const teams = await listVisibleTeams(scope, text);

  const question = parseQuestion(text, {
    teams,
    localDate: localDateAt(schedule.zone, now),
    workDate: workDayAt(schedule, now).date,
  });
  const { lines, link = null } = await answerQuestion({
    ...question,
    scope,
    teams: question.namedTeams.length > 0 ? question.namedTeams : teams,
  });

  const message = { id, text, intent: question.intent, answer: lines.join('\n'), link };
  return presentMessage(
    await insertMessage(db, actor.id, { ...message, createdAt: new Date(now) }),
  );
}

export async function listMessages({ db, actor }: ActorScope, beforeId?: string) {
  const rows = await findMessages(db, actor.id, { beforeId, limit: PAGE_SIZE + 1 });
  return {
    items: rows.slice(0, PAGE_SIZE).map(presentMessage),
    more: rows.length > PAGE_SIZE,
    suggestions: listSuggestions(actor),
  };
}
