import { randomUUID } from 'node:crypto';
import { createEmail } from '../../administration.ts';
import { type AccessRules, ADMINS, SIGNED_IN } from '../fixture.ts';

const getOwnerId = ({ owner }) => ({ id: owner.id });

function getLocationFields() {
  return {
    name: randomUUID(),
    timezone: 'Asia/Kolkata',
    holidayCountry: null,
    holidayRegion: null,
  };
}

const createLocation = ({ admin }) => admin.api.locations.create(getLocationFields());
const createTeam = ({ admin }) => admin.api.teams.create({ name: randomUUID() });

const getInviteeFields = () => ({ name: 'Invitee', email: createEmail() });

async function createDeactivatedPerson({ admin }) {
  const { id } = await admin.api.people.invite(getInviteeFields());
  await admin.api.people.deactivate({ id });
  return { id };
}

export const rules: AccessRules = {
  'organisation.get': { allowed: ADMINS },
  'organisation.update': { allowed: ADMINS, getInput: () => ({ name: 'Renamed' }) },
  'organisation.overview': { allowed: ADMINS },
  'organisation.timeZones': { allowed: ADMINS },

  'people.list': { allowed: SIGNED_IN },
  'people.get': { allowed: ['admin'], getInput: getOwnerId },
  'people.invite': {
    allowed: ADMINS,
    getInput: getInviteeFields,
  },
  'people.update': {
    allowed: ['admin'],
    getInput: ({ owner }) => ({ id: owner.id, role: 'admin' }),
  },
  'people.move': {
    allowed: ['admin'],
    getInput: ({ owner }) => ({ userIds: [owner.id], teamId: null }),
  },
  'people.deactivate': { allowed: ['admin'], getInput: getOwnerId },
  'people.reactivate': { allowed: ['admin'], getInput: createDeactivatedPerson },

  'teams.list': { allowed: SIGNED_IN },
  'teams.get': { allowed: ['admin'], getInput: ({ teams }) => ({ id: teams.Core }) },
  'teams.create': { allowed: ADMINS, getInput: () => ({ name: 'Support' }) },
  'teams.update': {
    allowed: ['admin'],
    getInput: ({ teams }) => ({ id: teams.Core, name: 'New' }),
  },
  'teams.remove': { allowed: ['admin'], getInput: createTeam },

  'locations.list': { allowed: ADMINS },
  'locations.create': { allowed: ADMINS, getInput: getLocationFields },
  'locations.update': {
    allowed: ['admin'],
    getInput: async (fixture) => ({ ...(await createLocation(fixture)), name: 'Renamed' }),
  },
  'locations.remove': { allowed: ['admin'], getInput: createLocation },

  'shifts.set': {
    allowed: ['admin'],
    getInput: ({ teams }) => ({ target: { kind: 'team', teamId: teams.Core }, shifts: [] }),
  },

  'audit.list': { allowed: ADMINS },
};
