import { type AccessRules, ADMINS } from '../fixture.ts';

const SATURDAY = '2027-02-06';

export const rules: AccessRules = {
  'saturdays.list': { allowed: ADMINS },
  'saturdays.preview': {
    allowed: ['admin'],
    getInput: ({ teams }) => ({
      teamId: teams.Core,
      pattern: { kind: 'weekly', intervalWeeks: 1 },
      from: SATURDAY,
      to: SATURDAY,
    }),
  },
  'saturdays.add': {
    allowed: ['admin'],
    getInput: ({ teams }) => ({ teamId: teams.Core, dates: [SATURDAY] }),
  },
  'saturdays.remove': {
    allowed: ['admin'],
    async getInput({ admin }) {
      await admin.api.saturdays.add({ dates: [SATURDAY] });
      const { items } = await admin.api.saturdays.list({});
      return { id: items[0].id };
    },
  },
};
