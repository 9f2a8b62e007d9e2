import { randomUUID } from 'node:crypto';
import { addDays } from '@standup/domain/calendar-date';
import { HOUR } from '@standup/domain/time';
import { type AccessRules, ADMINS, SIGNED_IN } from '../fixture.ts';

const OWNER_AND_MANAGERS = ['owner', 'lead', 'admin'];
const MANAGERS = ['lead', 'admin'];
const WEEK = { from: '2027-01-11', to: '2027-01-17' };

let leaveCount = 0;

/** Each call takes a new date, because leave cannot overlap. */
function createLeaveInput({ owner }) {
  const date = addDays('2027-02-01', leaveCount++);
  return { id: randomUUID(), userId: owner.id, from: date, to: date, kind: 'sick' };
}

const enterOwnerLeave = (fixture) => fixture.owner.api.leave.enter(createLeaveInput(fixture));
const getOwnerRange = ({ owner }) => ({ ...WEEK, userId: owner.id });
const getTeamRange = ({ teams }) => ({ ...WEEK, id: teams.Core });
const getOwnerDay = ({ owner }) => ({ userId: owner.id, date: '2027-01-12' });

/** Gives the owner a device time in doubt on Monday. */
async function postQueuedUpdate({ owner }) {
  await owner.postUpdate({ queuedMs: 24 * HOUR });
}

export const rules: AccessRules = {
  'timesheets.get': { allowed: OWNER_AND_MANAGERS, getInput: getOwnerRange },
  'timesheets.getDay': { allowed: OWNER_AND_MANAGERS, getInput: getOwnerDay },
  'timesheets.listTeamTotals': { allowed: MANAGERS, getInput: getTeamRange },
  'timesheets.listOrganisationTotals': { allowed: ADMINS, getInput: () => WEEK },
  'timesheets.exportPerson': { allowed: OWNER_AND_MANAGERS, getInput: getOwnerRange },
  'timesheets.exportTeam': { allowed: MANAGERS, getInput: getTeamRange },
  'timesheets.exportOrganisation': { allowed: ADMINS, getInput: () => WEEK },

  'summaries.get': { allowed: OWNER_AND_MANAGERS, getInput: ({ owner }) => ({ userId: owner.id }) },
  'summaries.getTeam': { allowed: MANAGERS, getInput: ({ teams }) => ({ id: teams.Core }) },

  'leave.enter': { allowed: OWNER_AND_MANAGERS, getInput: createLeaveInput },
  'leave.cancel': { allowed: OWNER_AND_MANAGERS, getInput: enterOwnerLeave },
  'leave.listOwn': { allowed: SIGNED_IN, getInput: enterOwnerLeave },
  'leave.listTeam': { allowed: MANAGERS, getInput: ({ teams }) => ({ id: teams.Core }) },
  'leave.listOrganisation': { allowed: ADMINS, getInput: enterOwnerLeave },

  'corrections.correctDay': {
    allowed: MANAGERS,
    getInput: (fixture) => ({
      ...getOwnerDay(fixture),
      status: 'present',
      hours: 6,
      reason: 'Left early',
    }),
  },
  'corrections.listDeviceTimes': { allowed: SIGNED_IN, getInput: postQueuedUpdate },
  'corrections.acceptDeviceTime': { allowed: MANAGERS, getInput: getOwnerDay },
  'corrections.acceptAllDeviceTimes': { allowed: SIGNED_IN },
  'corrections.getLock': { allowed: ADMINS },
  'corrections.setLock': { allowed: ADMINS, getInput: () => ({ lockedThrough: '2027-01-07' }) },
};
