import type { FocusMark } from '@standup/contract/focus';
import type { Home, ScheduledDay } from '@standup/contract/home';
import { addDays, type CalendarDate, datesIn } from '@standup/domain/calendar-date';
import { listMissingLines } from '@standup/domain/line-suggestions';
import { linesOf } from '@standup/domain/lines';
import { DAY, HOUR, type Instant } from '@standup/domain/time';
import type { DayStatus } from '@standup/domain/vocabulary';
import type { WaitingWrite } from '../../data/queued-write.ts';
import { editUpdate, postUpdate, tickFocus, type UpdateWrite, withMarks } from './writes.ts';

/** Home as it stands now: moved on to the current day, with unsent writes laid over it. */
export interface Today extends Home {
  /** Undefined once the device has been offline for longer than its schedule reaches. */
  day: ScheduledDay | undefined;
  /** The date and hour on the person's wall. On a night shift the date is ahead of the work date. */
  localDate: CalendarDate;
  localHour: number;
  /** The latest unsent post or edit of today's update. */
  unsent: WaitingWrite<UpdateWrite> | undefined;
  unsentUpdates: UpdateWrite[];
  /** The dates before `workDate` whose update is still in the outbox. */
  earlierUnsentDates: CalendarDate[];
  /** The lines under Next in unsent updates that are not focus items yet. */
  unsentFocusTexts: string[];
}

const isUpdateWrite = (write: WaitingWrite): write is WaitingWrite<UpdateWrite> =>
  write.kind === postUpdate.kind || write.kind === editUpdate.kind;

function marksOf(write: WaitingWrite): FocusMark[] {
  if (write.failure?.refused) return [];
  if (isUpdateWrite(write)) return write.input.focus;
  return write.kind === tickFocus.kind ? [write.input as FocusMark] : [];
}

/** Counts whole days from the nearest midnight that the server named, so it needs no zone table. */
function wallClock({ schedule, workDate }: Home, now: Instant) {
  const nearest = schedule.find(({ midnight }) => Date.parse(midnight) > now) ?? schedule.at(-1);
  const sinceItBegan = now - (nearest ? Date.parse(nearest.midnight) - DAY : now);
  // The first day's start is not known, but a later day's is: the day before it has ended.
  const days = Math.max(Math.floor(sinceItBegan / DAY), nearest === schedule[0] ? -1 : 0);
  return {
    localDate: addDays(nearest?.date ?? workDate, days),
    localHour: Math.floor((sinceItBegan - days * DAY) / HOUR),
  };
}

/** A working day stays `pending`: the user may have posted from another device. */
function getExpectedStatus(day: ScheduledDay | undefined): DayStatus {
  if (!day || day.shift) return 'pending';
  if (day.kind === 'holiday') return 'holiday';
  return day.leave ? 'leave' : 'off';
}

/** Derives Home for a later `workDate` from a response that was cached on an earlier one. */
function advanceHome(cached: Home, workDate: CalendarDate): Home {
  const findDay = (date: CalendarDate) => cached.schedule.find((day) => day.date === date);
  const from = addDays(workDate, 1 - cached.recentDays.length);
  const recentDays = datesIn({ from, to: workDate }).map((date) => {
    const recordedDay = cached.recentDays.find((day) => day.date === date);
    return recordedDay ?? { date, status: getExpectedStatus(findDay(date)), timing: null };
  });
  return {
    ...cached,
    workDate,
    recentDays,
    shift: findDay(workDate)?.shift ?? null,
    update: null,
    focus: cached.focus.filter(({ state }) => state === 'open'),
  };
}

/** The latest queued version of each date's update, except those that the server rejected. */
function listUnsentUpdates(writes: WaitingWrite[]): UpdateWrite[] {
  const updateWrites = writes.filter(isUpdateWrite).filter(({ failure }) => !failure?.refused);
  return [...new Map(updateWrites.map(({ input }) => [input.workDate, input])).values()];
}

/** Also true when `day` is unknown. */
export function isUpdateDue({ day, update, unsent }: Today): boolean {
  return !update && !unsent && day?.shift !== null;
}

export function getToday(cached: Home, writes: WaitingWrite[], now: Instant): Today {
  const localTime = wallClock(cached, now);
  const day = cached.schedule.find(({ closesAt }) => Date.parse(closesAt) > now);
  const workDate = day?.date ?? localTime.localDate;
  const home = workDate === cached.workDate ? cached : advanceHome(cached, workDate);
  const unsent = writes
    .filter(isUpdateWrite)
    .filter(({ input }) => input.workDate === workDate)
    .at(-1);
  const unsentUpdates = listUnsentUpdates(writes);
  const focusText = home.focus.map(({ text }) => text).join('\n');
  const unsentNextLines = unsentUpdates.flatMap(({ next }) => linesOf(next));
  return {
    ...withMarks(home, writes.flatMap(marksOf)),
    ...localTime,
    day,
    unsent,
    unsentUpdates,
    earlierUnsentDates: unsentUpdates
      .map((update) => update.workDate)
      .filter((date) => date < workDate),
    unsentFocusTexts: listMissingLines(focusText, unsentNextLines),
  };
}
