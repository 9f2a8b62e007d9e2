import * as v from 'valibot';
import { calendarDate, id } from './fields.ts';
import { date, named, uuid } from './replies.ts';
import { route } from './route.ts';

const entry = v.object({
  userId: uuid,
  name: v.string(),
  rank: v.number(),
  xp: v.number(),
  /** The streak as of today. Null for someone who has since left the team. */
  streak: v.nullable(v.number()),
});
export type LeaderboardEntry = v.InferOutput<typeof entry>;

const weeklyRanking = v.object({
  team: named,
  /** The week's Monday. */
  week: date,
  /** The caller's current work date. */
  today: date,
  entries: v.array(entry),
});
export type Leaderboard = v.InferOutput<typeof weeklyRanking>;

export const leaderboard = {
  get: route('GET', '/api/teams/{id}/leaderboard', "A team's XP ranking for the week of a date")
    .input(v.object({ id, week: v.optional(calendarDate) }))
    .output(weeklyRanking),
};
