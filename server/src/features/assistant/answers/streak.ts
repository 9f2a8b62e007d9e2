import type { Leaderboard } from '@standup/contract/leaderboard';
import { mondayOf } from '@standup/domain/calendar-date';
import { getHome } from '../../home/service.ts';
import { getLeaderboard } from '../../leaderboard/service.ts';
import type { Answer, AnswerRequest } from './request.ts';
import { formatCount, formatDay, formatList } from './wording.ts';

const LAST_LISTED_RANK = 3;

function describeWeek({ scope, has, today }: AnswerRequest, { team, week, entries }: Leaderboard) {
  const weekText = `the week of ${formatDay(week, today)}`;
  const lines: string[] = [];
  const ownEntry = entries.find(({ userId }) => userId === scope.actor.id);
  if (ownEntry) {
    const rankText = `#${ownEntry.rank} of ${entries.length} in ${team.name}`;
    lines.push(`In ${weekText} you earned ${ownEntry.xp} XP, which ranks ${rankText}.`);
  }

  const topEntries = entries.filter(({ rank, xp }) => rank <= LAST_LISTED_RANK && xp > 0);
  if (has('who', 'team', 'leaderboard') && topEntries.length > 0) {
    const items = topEntries.map(({ rank, name, xp }) => `#${rank} ${name} (${xp} XP)`);
    lines.push(...formatList(`Top of ${team.name} in ${ownEntry ? 'that week' : weekText}`, items));
  }
  return lines;
}

export async function answerMyStreakXp(request: AnswerRequest): Promise<Answer> {
  const { scope, teams, period } = request;
  const { streak, bestStreak, xp } = await getHome(scope);
  const summary = `Your streak is ${formatCount(streak, 'day')} (best: ${bestStreak}), and you have ${formatCount(xp, 'XP', 'XP')} in total.`;

  const team = teams.find(({ id }) => id === scope.actor.teamId) ?? teams[0];
  if (!team) return { lines: [summary], link: { screen: 'Home' } };
  const leaderboard = await getLeaderboard(
    scope,
    team.id,
    period && period.to < request.today ? period.to : undefined,
  );
  const lines = [summary, ...describeWeek(request, leaderboard)];
  const spansSeveralWeeks = period && mondayOf(period.from) !== mondayOf(period.to);
  if (spansSeveralWeeks) lines.push('I can only count XP for one week at a time.');
  return {
    lines,
    link: { screen: 'Leaderboard', params: { team: team.id, week: leaderboard.week } },
  };
}
