import { signedIn } from '../../http/implement.ts';
import { declareHoliday, removeHoliday, setHolidayObserved } from './admin-service.ts';
import { listCountries } from './provider.ts';
import { getHolidayYear } from './service.ts';

export const holidays = {
  countries: signedIn.holidays.countries.handler(async () => ({ items: await listCountries() })),
  list: signedIn.holidays.list.handler(({ context, input }) => getHolidayYear(context, input)),
  add: signedIn.holidays.add.handler(({ context, input }) => declareHoliday(context, input)),
  setObserved: signedIn.holidays.setObserved.handler(({ context, input }) =>
    setHolidayObserved(context, input),
  ),
  remove: signedIn.holidays.remove.handler(({ context, input }) =>
    removeHoliday(context, input.id),
  ),
};
