import { LIMITS } from '@standup/domain/limits';
import { ROLES } from '@standup/domain/vocabulary';
import { DEFAULT_WEEKLY_SHIFTS } from '@standup/domain/weekly-shifts';
import * as v from 'valibot';
import { byId, calendarDate, id, name, text } from './fields.ts';
import { scheduleChange } from './organisation.ts';
import { date, named, shift } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';
import { selectedUserIds, weeklyShifts } from './shifts.ts';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL = 'Enter an email address such as name@example.com';

export const emailAddress = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_EMAIL_LENGTH, INVALID_EMAIL),
  v.rfcEmail(INVALID_EMAIL),
  v.check((address) => address.lastIndexOf('.') > address.indexOf('@'), INVALID_EMAIL),
  v.toLowerCase(),
);

const personSummary = v.object({
  ...named.entries,
  email: v.nullable(v.string()),
  role: v.picklist(ROLES),
  active: v.boolean(),
  team: v.nullable(named),
  location: v.nullable(named),
  hasShift: v.boolean(),
});
export type PersonSummary = v.InferOutput<typeof personSummary>;

const person = v.object({
  ...personSummary.entries,
  phone: v.nullable(v.string()),
  employeeId: v.nullable(v.string()),
  startDate: date,
  lastDay: v.nullable(date),
  createdOn: date,
  /** The person's current work date. */
  today: date,
  timezone: v.string(),
  shifts: v.array(v.object({ weekday: v.number(), ...shift.entries })),
  ledTeams: v.array(named),
});
export type Person = v.InferOutput<typeof person>;

const peopleFilter = v.object({
  /** Each word must occur in the name, e-mail, phone or employee id. */
  search: v.optional(text(LIMITS.name)),
  /** `past-last-day` matches the active people whose last day has closed. */
  status: v.optional(v.picklist(['active', 'past-last-day', 'deactivated']), 'active'),
  role: v.optional(v.picklist(ROLES)),
  teamId: v.optional(id),
  locationId: v.optional(id),
  missing: v.optional(v.picklist(['shift', 'team'])),
  /** The id of the previous page's last person. */
  after: v.optional(id),
});
export type PeopleFilter = v.InferOutput<typeof peopleFilter>;

function createOptionalText(limit: number) {
  return v.pipe(
    v.nullable(text(limit)),
    v.transform((value) => value || null),
  );
}

const personFields = v.object({
  name,
  email: v.pipe(createOptionalText(MAX_EMAIL_LENGTH), v.nullable(emailAddress)),
  /** Any usual spelling. The server converts it to E.164. */
  phone: createOptionalText(LIMITS.name),
  role: v.picklist(ROLES),
  teamId: v.nullable(id),
  locationId: v.nullable(id),
  employeeId: createOptionalText(LIMITS.name),
  startDate: calendarDate,
  lastDay: v.nullable(calendarDate),
});
export type PersonFields = v.InferOutput<typeof personFields>;

/** An omitted field keeps its value. */
export const personForm = v.partial(personFields);

export function getPersonFields(source: Person): PersonFields {
  const { name, email, phone, role, employeeId, startDate, lastDay } = source;
  const teamId = source.team?.id ?? null;
  const locationId = source.location?.id ?? null;
  return { name, email, phone, role, teamId, locationId, employeeId, startDate, lastDay };
}

export const inviteForm = v.object({
  ...v.omit(personForm, ['lastDay']).entries,
  name,
  role: v.optional(v.picklist(ROLES), 'member'),
  shifts: v.optional(weeklyShifts, DEFAULT_WEEKLY_SHIFTS),
});
export type Invitee = v.InferOutput<typeof inviteForm>;

const invitation = v.object({
  ...person.entries,
  /** False when the server has no channel for any of the person's addresses. */
  isInvitationQueued: v.boolean(),
});

export const deactivationForm = v.object({ id, lastDay: v.optional(calendarDate) });

const peopleMove = v.pipe(
  v.object({ userIds: selectedUserIds, teamId: v.nullish(id), locationId: v.nullish(id) }),
  v.check((move) => 'teamId' in move || 'locationId' in move, 'Choose a team or a location'),
);
export type PeopleMove = v.InferOutput<typeof peopleMove>;

export const people = {
  list: route('GET', '/api/people', "People by name: all for an admin, else one's led teams")
    .input(peopleFilter)
    .output(v.object({ items: v.array(personSummary), more: v.boolean() })),
  get: route('GET', '/api/people/{id}', "A person's details and shifts", ADMIN_ONLY)
    .input(byId)
    .output(person),
  invite: route('POST', '/api/people', 'Create an account and send its invitation', ADMIN_ONLY)
    .input(inviteForm)
    .output(invitation),
  update: route('PATCH', '/api/people/{id}', 'Change the fields given', ADMIN_ONLY)
    .input(v.object({ id, ...personForm.entries }))
    .output(scheduleChange),
  move: route('POST', '/api/people/move', 'Move people to a team or a location', ADMIN_ONLY)
    .input(peopleMove)
    .output(scheduleChange),
  deactivate: route('POST', '/api/people/{id}/deactivate', 'End access and employment', ADMIN_ONLY)
    .input(deactivationForm)
    .output(scheduleChange),
  reactivate: route('POST', '/api/people/{id}/reactivate', 'Restore an account', ADMIN_ONLY)
    .input(byId)
    .output(scheduleChange),
};
