import type { Home, ScheduledDay } from '@standup/contract/home';
import { addDays, datesIn } from '@standup/domain/calendar-date';
import { getDayRecord } from '@standup/domain/day-record';
import { getFocusDate } from '@standup/domain/focus-date';
import { reminderAt } from '@standup/domain/reminder';
import { isoOf, MINUTES_PER_DAY, type WallTime } from '@standup/domain/time';
import { textOf } from '@standup/domain/update-text';
import { type WorkDay, workDayAt, workDayOn } from '@standup/domain/work-day';
import { instantAt } from '@standup/domain/zone';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { presentDuty } from '../schedules/present.ts';
import { datesAround, scheduleOf } from '../schedules/service.ts';
import { presentPosting } from '../updates/present.ts';
import { findHome } from './store.ts';

const DAYS_BACK = 6;
const DAYS_AHEAD = 27;

function presentDay(day: WorkDay, reminderTime: WallTime | null): ScheduledDay {
  const remindAt = reminderAt(day, reminderTime);
  const { holidayName, leave, deadline, deadlineTime } = presentDuty(day);
  return {
    date: day.date,
    kind: day.plan.kind,
    shift: day.shift,
    holidayName,
    leave,
    deadline,
    deadlineTime,
    remindAt: remindAt === null ? null : isoOf(remindAt),
    closesAt: isoOf(day.closesAt),
    midnight: isoOf(instantAt(day.plan.zone, day.date, MINUTES_PER_DAY)),
  };
}

export async function getHome({ db, actor, now }: ActorScope): Promise<Home> {
  const { from, to } = datesAround(now);
  const lastLoadedDate = addDays(to, DAYS_AHEAD);
  const row = await findHome(db, {
    userId: actor.id,
    from: addDays(from, -DAYS_BACK),
    to: lastLoadedDate,
  });
  const person = scheduleOf(reachable(row));
  const today = workDayAt(person, now);
  const listDates = (firstOffset: number, lastOffset: number) =>
    datesIn({ from: addDays(today.date, firstOffset), to: addDays(today.date, lastOffset) });
  const update = person.updates.find(({ workDate }) => workDate === today.date);
  // Edits to holidays, Saturdays and shifts can cover everyone, so they do not rewrite stored dates.
  const focus = person.focus.flatMap(({ settledOn, ...item }) => {
    if (settledOn !== null) return settledOn === today.date ? [item] : [];
    const isFromToday = item.updateId === update?.id;
    const forDate = getFocusDate(person, today.date, { forDate: item.forDate, isFromToday });
    return [forDate <= lastLoadedDate ? { ...item, forDate } : item];
  });

  return {
    workDate: today.date,
    shift: today.shift,
    focus,
    openBlockers: person.openBlockers,
    streak: person.streak,
    bestStreak: person.bestStreak,
    xp: person.xp,
    unreadNotifications: person.unreadNotifications,
    update: update
      ? {
          id: update.id,
          shared: update.shared,
          ...textOf(update),
          ...presentPosting(person.recorded[today.date], today),
        }
      : null,
    lastPostedAt: person.lastPostedAt === null ? null : isoOf(person.lastPostedAt),
    recentDays: listDates(-DAYS_BACK, 0).map((date) => {
      const { status, timing } = getDayRecord(person, date, now);
      return { date, status, timing };
    }),
    schedule: listDates(0, DAYS_AHEAD).map((date) =>
      presentDay(workDayOn(person, date), person.reminderTime),
    ),
  };
}
