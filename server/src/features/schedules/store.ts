import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import type { DayPlan } from '@standup/domain/schedule';
import type { Shift } from '@standup/domain/shift';
import { type Expression, type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf, epochMs, subquery } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { packedShifts } from './packed-shifts.ts';

type Range = Record<keyof DateRange, Expression<CalendarDate>>;

const person = (column: 'id' | 'org_id' | 'team_id' | 'location_id') =>
  sql.ref<string>(`users.${column}`);

/** People without a location use the organisation's zone and calendar. */
const local = <Value>(column: 'timezone' | 'holiday_country' | 'holiday_region') =>
  sql<Value>`case when locations.id is null then organisations.${sql.ref(column)} else locations.${sql.ref(column)} end`;

const shiftOf = (start: Expression<string | null>, end: Expression<string | null>) =>
  sql<Shift | null>`case when ${start} is not null then json_build_object('start', ${start}, 'end', ${end}) end`;

const holidaysIn = ({ from, to }: Range) =>
  subquery
    .selectFrom('holidays')
    .select(['holidays.date', 'holidays.name'])
    .where('holidays.org_id', '=', person('org_id'))
    .where((eb) => eb.between('holidays.date', from, to))
    .where('observed', 'is', true)
    .where((eb) =>
      eb('holidays.location_id', 'is', null).or('holidays.location_id', '=', person('location_id')),
    )
    .where((eb) =>
      eb('country', 'is', null).or(
        eb('country', '=', local<string>('holiday_country')).and(
          'region',
          'is not distinct from',
          local<string>('holiday_region'),
        ),
      ),
    );

const workingSaturdaysIn = ({ from, to }: Range) =>
  subquery
    .selectFrom('working_saturdays as saturday')
    .select((eb) => [
      'saturday.date',
      shiftOf(eb.ref('start_time'), eb.ref('end_time')).as('shift'),
    ])
    .where('saturday.org_id', '=', person('org_id'))
    .where((eb) => eb.between('saturday.date', from, to))
    .where((eb) =>
      eb('saturday.location_id', 'is', null).or('saturday.location_id', '=', person('location_id')),
    )
    .where((eb) =>
      eb('saturday.team_id', 'is', null).or('saturday.team_id', '=', person('team_id')),
    )
    // Nulls sort last, so a team's record comes before a location's, and that before everybody's.
    .orderBy('saturday.team_id')
    .orderBy('saturday.location_id');

export const selectLeave = (userId: Expression<string>, { from, to }: Range) =>
  subquery
    .selectFrom('leave')
    .select((eb) => [
      'from_date as from',
      'to_date as to',
      'kind',
      'part',
      'arrival',
      epochMs(eb.ref('entered_at')).as('enteredAt'),
    ])
    .where('leave.user_id', '=', userId)
    .where('to_date', '>=', from)
    .where('from_date', '<=', to)
    .where('cancelled_at', 'is', null);

/** The plan, status and posting of day records, which is all that the board shows. */
export const selectDaySummaries = ({ from, to }: Range) =>
  subquery
    .selectFrom('day_records as day')
    .select((eb) => [
      'day.date',
      'kind',
      'holiday_name as holidayName',
      'zone',
      shiftOf(eb.ref('shift_start'), eb.ref('shift_end')).as('shift'),
      epochMs(eb.ref('deadline')).as('deadline'),
      epochMs(eb.ref('deadline_after_morning_off')).as('deadlineAfterMorningOff'),
      epochMs(eb.ref('closed_at')).as('closedAt'),
      'status',
      'timing',
      epochMs(eb.ref('posted_at')).as('postedAt'),
      epochMs(eb.ref('received_at')).as('receivedAt'),
      'device_time_in_doubt as deviceTimeInDoubt',
    ])
    .where((eb) => eb.between('day.date', from, to));

const selectDayRecords = (range: Range) =>
  selectDaySummaries(range)
    .select(['day.team_id as teamId', 'hours', 'day.xp', 'streak_effect as streakEffect'])
    .where('day.user_id', '=', person('id'));

/** The `exists` runs first, so `standings` is read only while the organisation has a shared plan. */
const selectSharedPlans = ({ from, to }: Range) => sql<DayPlan[]>`(
  select coalesce(json_agg(plan), '[]') from shared_day_plans
  where exists (select from shared_day_plans where org_id = users.org_id)
    and org_id = users.org_id
    and schedule_key = (select schedule_key from standings where user_id = users.id)
    and date between ${from} and ${to})`;

/**
 * People with all that decides their days within a range. Other stores add their own columns and
 * conditions, so that a screen takes one statement. `scheduleOf` turns a row into a schedule.
 */
export function selectSchedules(db: Db, range: Range) {
  return db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .leftJoin('locations', 'locations.id', 'users.location_id')
    .select([
      'users.id as userId',
      'users.team_id as teamId',
      'users.name',
      'users.start_date as startDate',
      'users.last_day as lastDay',
      'users.created_on as createdOn',
      'organisations.cutoff_minutes as cutoffMinutes',
      local<string>('timezone').as('zone'),
      packedShifts.as('packedShifts'),
      jsonArrayFrom(holidaysIn(range)).as('holidays'),
      jsonArrayFrom(workingSaturdaysIn(range)).as('workingSaturdays'),
      jsonArrayFrom(selectLeave(person('id'), range)).as('leave'),
      jsonArrayFrom(selectDayRecords(range)).as('records'),
      selectSharedPlans(range).as('sharedPlans'),
    ]);
}
export type ScheduleRow = InferResult<ReturnType<typeof selectSchedules>>[number];

export const findSchedules = prepared((db, p: Params<DateRange & { userIds: string[] }>) =>
  selectSchedules(db, p).select('users.org_id as orgId').where('users.id', '=', anyOf(p.userIds)),
);
