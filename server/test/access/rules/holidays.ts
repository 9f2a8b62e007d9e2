import { addHoliday } from '../../../src/features/holidays/service.ts';
import { type AccessRules, ADMINS } from '../fixture.ts';

async function getHolidayId({ server, orgId, admin }) {
  const [holiday] = (await admin.api.holidays.list({})).items;
  const founders = { date: '2027-06-01', name: "Founders' Day" };
  return (holiday ?? (await addHoliday(server.createScope(), orgId, founders))).id;
}

export const rules: AccessRules = {
  'holidays.countries': { allowed: ADMINS },
  'holidays.list': { allowed: ADMINS },
  'holidays.add': { allowed: ADMINS, getInput: () => ({ date: '2027-06-01', name: 'Offsite' }) },
  'holidays.setObserved': {
    allowed: ['admin'],
    getInput: async (fixture) => ({ id: await getHolidayId(fixture), observed: false }),
  },
  'holidays.remove': {
    allowed: ['admin'],
    getInput: async (fixture) => ({ id: await getHolidayId(fixture) }),
  },
};
