import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { prepareBatchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';
import { matchSelectedIds } from '../../db/expressions.ts';
import type { Params } from '../../db/prepared.ts';
import { selectDaySummaries, selectLeave, selectSchedules } from '../schedules/store.ts';

type BoardArgs = DateRange & { teamId: string; viewerId: string };
type BoardParams = Params<BoardArgs>;

const BOARD_ARG_TYPES = { teamId: 'uuid', viewerId: 'uuid', from: 'date', to: 'date' } as const;

/** Both expressions can refer to the member's `standings` row. */
interface MemberDates {
  /** The earliest date that the member's row can show. */
  firstDate: RawBuilder<CalendarDate>;
  /** True if the row is certain to show `firstDate`. Otherwise only the schedule can tell. */
  isFirstDateShown: RawBuilder<boolean>;
}

const memberId = sql.ref<string>('members.id');
const memberFirstDate = sql.ref<CalendarDate>('members.first_date');
const teamFirstDate = sql<CalendarDate>`(select min(first_date) from members)`;

/** The team's current members, and users who have a day in the range recorded with it. */
function selectMembers(db: Db, { teamId, from, to }: BoardParams, dates: MemberDates) {
  const memberIds = db
    .selectFrom('users')
    .select('id')
    .where('team_id', '=', teamId)
    .where((eb) => eb('last_day', 'is', null).or('last_day', '>=', from))
    .unionAll(
      db
        .selectFrom('day_records')
        .select('user_id as id')
        .where('team_id', '=', teamId)
        .where((eb) => eb.between('date', from, to)),
    );
  return db
    .selectFrom('users')
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .select([
      'id',
      'name',
      'created_on',
      'location_id',
      dates.firstDate.as('first_date'),
      dates.isFirstDateShown.as('is_first_date_shown'),
    ])
    .where('id', '=', matchSelectedIds(memberIds));
}

function selectTeamRecords({ teamId, to }: BoardParams) {
  const date = sql.ref<CalendarDate>('day.date');
  const leave = selectLeave(sql.ref('day.user_id'), { from: date, to: date });
  return selectDaySummaries({ from: teamFirstDate, to })
    .select(['day.user_id as userId', jsonArrayFrom(leave).as('leave')])
    .where('day.team_id', '=', teamId);
}

function selectTeamUpdates(db: Db, { teamId, to }: BoardParams) {
  const openBlockerCount = sql<number>`(
    select count(*) from blockers
    where blocker_ids <> '{}' and id = any(blocker_ids) and resolved_at is null)`;
  return db
    .selectFrom('updates')
    .select([
      'id',
      'user_id as userId',
      'work_date as workDate',
      'shared',
      'revision',
      'read_revision as readRevision',
      sql<string>`left(coalesce(nullif(finished, ''), next), 160)`.as('excerpt'),
      openBlockerCount.as('openBlockers'),
    ])
    .where('team_id', '=', teamId)
    .where((eb) => eb.between('work_date', teamFirstDate, to));
}

/** Reads records and updates by team, which takes one index lookup instead of one per member. */
function selectBoard(db: Db, params: BoardParams, dates: MemberDates) {
  // A day record is a snapshot of the schedule, so a member who has one needs no schedule.
  const hasRecord = sql`is_first_date_shown
    and (members.id, first_date) in (select "userId", date from records)`;
  const schedule = selectSchedules(db, { from: memberFirstDate, to: params.to })
    .where('users.id', '=', memberId)
    .where(sql<boolean>`not (${hasRecord})`);

  return db
    .with('members', () => selectMembers(db, params, dates))
    .with('records', () => selectTeamRecords(params))
    .selectFrom('teams')
    .select((eb) => [
      'id',
      'name',
      'org_id as orgId',
      'lead_id as leadId',
      // The viewer's zone if they are a member, and otherwise the organisation's.
      sql<string>`coalesce(
        (select timezone from members join locations on locations.id = location_id where members.id = ${params.viewerId}),
        (select timezone from organisations where id = teams.org_id))`.as('zone'),
      sql<number>`(
        select count(*) from blockers join users on users.id = blockers.user_id
        where users.team_id = teams.id and resolved_at is null)`.as('openBlockers'),
      jsonArrayFrom(eb.selectFrom('records').selectAll()).as('records'),
      jsonArrayFrom(selectTeamUpdates(db, params)).as('updates'),
      jsonArrayFrom(
        eb
          .selectFrom('members')
          .select([
            'members.id as userId',
            'members.name',
            'created_on as createdOn',
            'first_date as firstDate',
            jsonObjectFrom(schedule).as('schedule'),
          ])
          .orderBy('members.name')
          .orderBy('members.id'),
      ).as('members'),
    ])
    .where('id', '=', params.teamId);
}

export const findBoardForRange = prepareBatchedLookup(
  BOARD_ARG_TYPES,
  (db, params: BoardParams) => {
    const date = sql<CalendarDate>`${params.from}::date`;
    return selectBoard(db, params, { firstDate: date, isFirstDateShown: sql`true` });
  },
);

/** Skips each member's closed dates. The date after them is current until `next_close_at`. */
export const findCurrentBoard = prepareBatchedLookup(
  { ...BOARD_ARG_TYPES, now: 'timestamptz' },
  (db, params: Params<BoardArgs & { now: Date }>) =>
    selectBoard(db, params, {
      firstDate: sql`greatest(${params.from}::date, closed_through + 1)`,
      isFirstDateShown: sql`(next_close_at > ${params.now}) is true`,
    }),
);
