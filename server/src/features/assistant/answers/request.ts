import type { ScreenLink } from '@standup/contract/assistant';
import { type CalendarDate, type DateRange, daysBetween } from '@standup/domain/calendar-date';
import { mayOverseeTeam } from '@standup/domain/permissions';
import type { ActorScope } from '../../../http/context.ts';
import { reachable } from '../../../refusal.ts';
import { loadSchedules } from '../../schedules/service.ts';
import type { Question, Team } from '../matcher/parse-question.ts';
import { formatDay } from './wording.ts';

export interface AnswerRequest extends Question {
  scope: ActorScope;
  /** The teams that the question names, or else all that are visible to the actor. */
  teams: Team[];
}

export interface Answer {
  lines: string[];
  link?: ScreenLink;
}

export async function loadUserSchedule(scope: ActorScope, userId: string, range: DateRange) {
  const [schedule] = await loadSchedules(scope, [userId], range);
  return reachable(schedule);
}

/** `teamId` must be one of the request's teams, which are all in the actor's organisation. */
export function canOverseeTeam({ scope: { actor } }: AnswerRequest, teamId: string): boolean {
  return mayOverseeTeam(actor, { id: teamId, orgId: actor.orgId });
}

export function createTimesheetLink({ from, to }: DateRange): ScreenLink {
  return { screen: 'Timesheet', params: { of: 'me', from, to } };
}

/** The part of `period` that is not after `today`. */
export function getElapsedPart({ from, to }: DateRange, today: CalendarDate): DateRange {
  return { from, to: to < today ? to : today };
}

/**
 * The answer for a period that cannot be looked up, or null. A period is inverted when
 * `getElapsedPart` was given one that has not started.
 */
export function checkPeriod(
  period: DateRange,
  today: CalendarDate,
  maxDays: number,
): Answer | null {
  if (period.to < period.from) {
    return { lines: [`${formatDay(period.from, today)} is still to come.`] };
  }
  if (daysBetween(period.from, period.to) >= maxDays) {
    return {
      lines: [`I can check that for up to ${maxDays} days at a time. Try a shorter period.`],
    };
  }
  return null;
}
