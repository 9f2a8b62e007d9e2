import type { Leaderboard } from '@standup/contract/leaderboard';
import { type CalendarDate, weekOf } from '@standup/domain/calendar-date';
import { belongsTo, mayOverseeTeam } from '@standup/domain/permissions';
import { rankByXp } from '@standup/domain/ranking';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { workDayOf } from '../schedules/service.ts';
import { findCurrentMemberXp, findRecordedMemberXp } from './store.ts';

/** Ranks a team for the week that contains `date`, by default the actor's current work date. */
export async function getLeaderboard(
  scope: ActorScope,
  teamId: string,
  date?: CalendarDate,
): Promise<Leaderboard> {
  const { db, actor } = scope;
  const { date: today } = await workDayOf(scope, actor.id);
  const week = weekOf(date ?? today);

  const findMemberXp = week.to < today ? findRecordedMemberXp : findCurrentMemberXp;
  const [row] = await findMemberXp(db, { teamId, ...week });
  const team = reachable(
    row,
    (candidate) => belongsTo(actor, candidate.id) || mayOverseeTeam(actor, candidate),
  );

  const entries = team.members.map((member) => ({
    userId: member.userId,
    name: member.name,
    xp: member.xp,
    streak: member.active && member.teamId === teamId ? member.streak : null,
  }));
  return {
    team: { id: team.id, name: team.name },
    week: week.from,
    today,
    entries: rankByXp(entries),
  };
}
