import type { CsvLayout } from '@standup/contract/timesheets';
import {
  type AttendanceTotals,
  getLeaveFraction,
  getLeaveKind,
  sumAttendance,
} from '@standup/domain/attendance-totals';
import type { TimesheetEntry } from '@standup/domain/timesheet-day';
import type { CsvRow } from './csv-format.ts';
import {
  getAssignment,
  listAssignmentNames,
  type TimesheetUser,
  type UserTimesheet,
} from './present.ts';

/** Column headers, each with the function that gives its cell. */
type Columns<Source> = Record<string, (source: Source) => CsvRow[number]>;

const formatBoolean = (value: boolean) => (value ? 'yes' : 'no');

const USER_COLUMNS: Columns<{ user: TimesheetUser }> = {
  'Employee ID': ({ user }) => user.employeeId,
  Name: ({ user }) => user.name,
  Email: ({ user }) => user.email,
};

const DAY_COLUMNS: Columns<{ user: TimesheetUser; entry: TimesheetEntry }> = {
  ...USER_COLUMNS,
  Team: ({ user, entry }) => getAssignment(user, entry.date).teamName,
  Location: ({ user, entry }) => getAssignment(user, entry.date).locationName,
  Date: ({ entry }) => entry.date,
  Status: ({ entry }) => entry.status,
  Hours: ({ entry }) => entry.hours,
  Timing: ({ entry }) => (entry.status === 'present' ? entry.timing : null),
  'Shift start': ({ entry }) => entry.record.shift?.start,
  'Shift end': ({ entry }) => entry.record.shift?.end,
  'Time zone': ({ entry }) => entry.record.zone,
  'Leave kind': ({ entry }) => getLeaveKind(entry),
  'Leave days': ({ entry }) => getLeaveFraction(entry),
  Holiday: ({ entry }) => entry.record.holidayName,
  'Correction reason': ({ entry }) => entry.correctionReason,
  Final: ({ entry }) => formatBoolean(entry.final),
  Locked: ({ entry }) => formatBoolean(entry.locked),
};

const TOTALS_COLUMNS: Columns<UserTimesheet & { totals: AttendanceTotals }> = {
  ...USER_COLUMNS,
  Team: (timesheet) => listAssignmentNames(timesheet, 'teamName').join(' / '),
  Location: (timesheet) => listAssignmentNames(timesheet, 'locationName').join(' / '),
  From: ({ entries }) => entries[0]?.date,
  To: ({ entries }) => entries.at(-1)?.date,
  Hours: ({ totals }) => totals.hours,
  'Present days': ({ totals }) => totals.present,
  'On time': ({ totals }) => totals.onTime,
  Late: ({ totals }) => totals.late,
  'Absent days': ({ totals }) => totals.absent,
  'Leave days': ({ totals }) => totals.leave,
  'Annual leave': ({ totals }) => totals.leaveByKind.annual,
  'Sick leave': ({ totals }) => totals.leaveByKind.sick,
  'Unpaid leave': ({ totals }) => totals.leaveByKind.unpaid,
  'Other leave': ({ totals }) => totals.leaveByKind.other,
  Holidays: ({ totals }) => totals.holiday,
  'Days off': ({ totals }) => totals.off,
  'Pending days': ({ totals }) => totals.pending,
  Final: ({ entries }) => formatBoolean(entries.every(({ final }) => final)),
  Locked: ({ entries }) => formatBoolean(entries.every(({ locked }) => locked)),
};

function defineLayout<Source>(
  columns: Columns<Source>,
  listSources: (timesheet: UserTimesheet) => Source[],
) {
  const cellGetters = Object.values(columns);
  return {
    headers: Object.keys(columns),
    listRows: (timesheet: UserTimesheet): CsvRow[] =>
      listSources(timesheet).map((source) => cellGetters.map((getCell) => getCell(source))),
  };
}

export const LAYOUTS = {
  days: defineLayout(DAY_COLUMNS, ({ user, entries }) => entries.map((entry) => ({ user, entry }))),
  totals: defineLayout(TOTALS_COLUMNS, (timesheet) => [
    { ...timesheet, totals: sumAttendance(timesheet.entries) },
  ]),
} satisfies Record<CsvLayout, unknown>;
