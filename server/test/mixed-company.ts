import { datesIn, weekdayOf } from '@standup/domain/calendar-date';
import { correctDay, enterLeave } from './attendance.ts';

// March 2027 starts on a Monday and has 23 weekdays. New York's clocks change on the 14th and
// London's on the 28th. England has holidays on Friday the 26th and Monday the 29th.
export const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const LONDON_WORKING_DAYS = 23 - 2;

/** Derived from the calendar and the events below, without the product's code. */
export const EXPECTED_TOTALS = {
  Admin: { hours: 0, present: 0, late: 0, absent: 0, leave: 0, holiday: 2 },
  // A morning off, and one day corrected to 6.5 hours.
  HalfDay: {
    hours: LONDON_WORKING_DAYS * 8 - 4 - 1.5,
    present: 20.5,
    late: 0,
    absent: 0,
    leave: 0.5,
    holiday: 2,
  },
  // Starts on the 15th.
  Joiner: { hours: 11 * 8, present: 11, late: 0, absent: 0, leave: 0, holiday: 2 },
  // Works 8.5 hours, and does not post on the 22nd, which is later declared a holiday.
  Kolkata: { hours: 22 * 8.5, present: 22, late: 0, absent: 0, leave: 0, holiday: 1 },
  Lead: { hours: LONDON_WORKING_DAYS * 8, present: 21, late: 0, absent: 0, leave: 0, holiday: 2 },
  // The last day is the 12th.
  Leaver: { hours: 10 * 8, present: 10, late: 0, absent: 0, leave: 0, holiday: 0 },
  // 13 days in Core, then 8 in Ops.
  Mover: { hours: (13 + 8) * 8, present: 21, late: 0, absent: 0, leave: 0, holiday: 2 },
  // Still posts at 14:20 UTC on the day after the clock change.
  NewYork: { hours: 23 * 8, present: 23, late: 1, absent: 0, leave: 0, holiday: 0 },
  // 22 nights from Tuesday to Saturday, less Good Friday. The last post is made on 1 April.
  Night: { hours: 21 * 8, present: 21, late: 1, absent: 0, leave: 0, holiday: 2 },
  // Does not post on the 9th, 10th and 17th. The first two become back-dated sick leave.
  Sick: { hours: 18 * 8, present: 18, late: 0, absent: 1, leave: 2, holiday: 2 },
};

const PEOPLE = {
  admin: { role: 'admin', team: null, weekdays: [] },
  lead: { role: 'lead' },
  halfDay: {},
  sick: {},
  leaver: {},
  mover: { employeeId: 'E-7' },
  night: { weekdays: [2, 3, 4, 5, 6], start: '22:00', end: '06:00' },
  newYork: { team: 'Ops', location: 'New York' },
  kolkata: { team: 'Ops', location: 'Kolkata', start: '10:00', end: '18:30' },
};

const isLondonWorkingDay = (day, weekday) => weekday <= 5 && day !== 26 && day !== 29;

/** Each user's posting time in UTC on a day of March, or false for no post. */
const POST_TIMES = {
  lead: (day, weekday) => isLondonWorkingDay(day, weekday) && '08:05',
  mover: (day, weekday) => isLondonWorkingDay(day, weekday) && '08:05',
  halfDay: (day, weekday) => isLondonWorkingDay(day, weekday) && (day === 5 ? '13:20' : '08:05'),
  sick: (day, weekday) => isLondonWorkingDay(day, weekday) && ![9, 10, 17].includes(day) && '08:05',
  leaver: (day, weekday) => isLondonWorkingDay(day, weekday) && day <= 12 && '08:05',
  joiner: (day, weekday) => isLondonWorkingDay(day, weekday) && day >= 15 && '08:05',
  night: (day, weekday) =>
    weekday >= 2 && weekday <= 6 && day !== 26 && (day === 31 ? '23:40' : '21:05'),
  newYork: (day, weekday) => weekday <= 5 && (day <= 15 ? '14:20' : '13:20'),
  kolkata: (day, weekday) => weekday <= 5 && day !== 22 && '04:40',
};

function listPostEvents(company) {
  return datesIn(MARCH).flatMap((date, index) =>
    Object.entries(POST_TIMES).flatMap(([key, getTime]) => {
      const time = getTime(index + 1, weekdayOf(date));
      return time ? [{ at: `${date}T${time}:00Z`, run: () => company[key].postUpdate() }] : [];
    }),
  );
}

function listAdminEvents(server, company) {
  const { admin, lead, halfDay, sick, leaver, mover, teams, locations } = company;
  async function inviteJoiner() {
    const email = `joiner.${admin.email}`;
    const { id } = await admin.api.people.invite({ name: 'Joiner', email, teamId: teams.Core });
    company.joiner = server.createClient(id);
  }
  return [
    {
      at: '2027-03-02T12:00:00Z',
      run: () => enterLeave(halfDay, halfDay, '2027-03-05', { kind: 'annual', part: 'morning' }),
    },
    {
      at: '2027-03-12T12:00:00Z',
      run: () => enterLeave(lead, sick, '2027-03-09', { to: '2027-03-10' }),
    },
    { at: '2027-03-12T18:00:00Z', run: () => admin.api.people.deactivate({ id: leaver.id }) },
    { at: '2027-03-15T07:00:00Z', run: inviteJoiner },
    {
      at: '2027-03-17T12:00:00Z',
      run: () => correctDay(lead, halfDay, '2027-03-16', { hours: 6.5, reason: 'Left early' }),
    },
    {
      at: '2027-03-17T18:00:00Z',
      run: () => admin.api.people.update({ id: mover.id, teamId: teams.Ops }),
    },
    {
      at: '2027-03-24T12:00:00Z',
      run: () =>
        admin.api.holidays.add({ date: '2027-03-22', name: 'Holi', locationId: locations.Kolkata }),
    },
  ];
}

/** Plays March 2027 for three offices through the API, and leaves the clock at noon on 1 April. */
export async function createMixedCompany(server) {
  const company = await server.createOrganisation(PEOPLE, {
    createdAt: '2027-02-26T12:00:00Z',
    holidayCountry: 'GB',
    holidayRegion: 'ENG',
    locations: [
      { name: 'New York', timezone: 'America/New_York' },
      { name: 'Kolkata', timezone: 'Asia/Kolkata' },
    ],
  });
  await server.setTime('2027-02-28T12:00:00Z');

  const events = [...listPostEvents(company), ...listAdminEvents(server, company)];
  for (const { at, run } of events.sort((first, second) => first.at.localeCompare(second.at))) {
    server.clock.stoppedAt = Date.parse(at);
    await run();
  }
  await server.setTime('2027-04-01T12:00:00Z');
  return company;
}
