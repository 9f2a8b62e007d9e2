import type { NewLeave } from '@standup/contract/leave';
import { addDays, type CalendarDate, monthOf } from '@standup/domain/calendar-date';
import { HOUR, type Instant } from '@standup/domain/time';
import { instantAt } from '@standup/domain/zone';
import { setLock } from '../../../src/features/corrections/lock-service.ts';
import { correctDay } from '../../../src/features/corrections/service.ts';
import { enterLeave } from '../../../src/features/leave/service.ts';
import { getTimesheet } from '../../../src/features/timesheets/service.ts';
import type { ActorScope } from '../../../src/http/context.ts';
import type { DemoUserKey } from '../people.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

/** Dates are offsets in days from the first start. */
interface DemoLeave extends Pick<NewLeave, 'kind'>, Partial<Pick<NewLeave, 'part'>> {
  user: DemoUserKey;
  enteredBy?: DemoUserKey;
  enteredOn: number;
  from: number;
  workingDayCount: number;
}

const DEMO_LEAVE: DemoLeave[] = [
  { user: 'maya', kind: 'annual', enteredOn: -38, from: -28, workingDayCount: 3 },
  { user: 'maya', kind: 'other', part: 'afternoon', enteredOn: -12, from: -8, workingDayCount: 1 },
  { user: 'maya', kind: 'annual', enteredOn: -6, from: 18, workingDayCount: 5 },
  { user: 'sofia', kind: 'sick', enteredOn: -9, from: -9, workingDayCount: 2 },
  { user: 'tom', kind: 'annual', enteredOn: -25, from: -17, workingDayCount: 5 },
  { user: 'kenji', kind: 'annual', enteredOn: -2, from: 7, workingDayCount: 4 },
  { user: 'marek', kind: 'sick', enteredBy: 'daniel', enteredOn: -3, from: -3, workingDayCount: 1 },
  { user: 'daniel', kind: 'annual', enteredOn: -10, from: 25, workingDayCount: 5 },
  { user: 'farah', kind: 'unpaid', enteredOn: -20, from: -7, workingDayCount: 2 },
  { user: 'grace', kind: 'annual', enteredOn: -15, from: 11, workingDayCount: 2 },
  { user: 'ben', kind: 'sick', enteredOn: -22, from: -22, workingDayCount: 1 },
  { user: 'ben', kind: 'annual', enteredOn: -5, from: 14, workingDayCount: 3 },
];

function getInstant(
  context: DemoContext,
  user: DemoUserKey,
  dayOffset: number,
  hour: number,
): Instant {
  return (
    instantAt(context.users[user].zone, addDays(context.firstStartDate, dayOffset), 0) + hour * HOUR
  );
}

/** The working days of `userId` in the two weeks that start at `from`. */
async function listWorkingDates(scope: ActorScope, userId: string, from: CalendarDate) {
  const { days } = await getTimesheet(scope, { userId, from, to: addDays(from, 13) });
  return days.filter(({ shift }) => shift).map(({ date }) => date);
}

function createLeaveEvent(context: DemoContext, leave: DemoLeave, index: number): DemoEvent {
  const { user, kind, part = 'full' } = leave;
  const userId = context.users[user].id;
  return {
    key: `leave/${user}/${index}`,
    actor: leave.enteredBy ?? user,
    // Before the earliest shift, so that no update is posted on a day of leave.
    at: getInstant(context, user, leave.enteredOn, 7),
    async run(scope) {
      const dates = await listWorkingDates(
        scope,
        userId,
        addDays(context.firstStartDate, leave.from),
      );
      const [from, to] = [dates[0], dates[leave.workingDayCount - 1]];
      if (from && to) await enterLeave(scope, { userId, kind, part, from, to });
    },
  };
}

function createCorrectionEvent(context: DemoContext): DemoEvent {
  const userId = context.users.maya.id;
  return {
    key: 'correction/maya',
    actor: 'daniel',
    at: getInstant(context, 'daniel', -2, 15),
    async run(scope) {
      const [date] = await listWorkingDates(scope, userId, addDays(context.firstStartDate, -5));
      const reason = 'Stayed two extra hours for the release';
      if (date) await correctDay(scope, { userId, date, status: 'present', hours: 10, reason });
    },
  };
}

/** Locks the last month that ended at least two weeks before the first start. */
function createLockEvent(context: DemoContext): DemoEvent {
  return {
    key: 'lock/grace',
    actor: 'grace',
    at: getInstant(context, 'grace', -1, 11),
    run: (scope) => setLock(scope, monthOf(addDays(context.firstStartDate, -14), -1).to),
  };
}

export function listAttendanceEvents(context: DemoContext): DemoEvent[] {
  return [
    ...DEMO_LEAVE.map((leave, index) => createLeaveEvent(context, leave, index)),
    createCorrectionEvent(context),
    createLockEvent(context),
  ];
}
