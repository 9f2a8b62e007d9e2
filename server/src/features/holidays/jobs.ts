import type { Sweep } from '../../jobs/job.ts';
import { changeCalendarDates } from '../calendar/service.ts';
import { getHolidayCoverage, listIncompleteCalendars } from './service.ts';
import { insertProviderHolidays } from './store.ts';

const loadHolidays: Sweep = {
  name: 'load-holidays',
  every: 'hour',
  async run(scope) {
    for (const { orgId, missingHolidays, ...calendar } of await listIncompleteCalendars(scope)) {
      const coverage = await getHolidayCoverage(scope, orgId, { ...calendar, locationId: null });
      const dates = missingHolidays.map(({ date }) => date);
      await changeCalendarDates(scope, coverage, dates, ({ db }) =>
        insertProviderHolidays(db, missingHolidays),
      );
    }
  },
};

export const holidayJobs = [loadHolidays];
