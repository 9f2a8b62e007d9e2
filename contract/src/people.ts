import { LIMITS } from '@standup/domain/limits';
import { ROLES } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { id, text } from './fields.ts';
import { named } from './replies.ts';
import { route } from './route.ts';

const INVALID_EMAIL = 'Enter an email address such as name@example.com';

export const emailAddress = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(254, INVALID_EMAIL),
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

const peopleFilter = v.object({
  /** Each word must occur in the name, e-mail, phone or employee id. */
  search: v.optional(text(LIMITS.name)),
  status: v.optional(v.picklist(['active', 'deactivated']), 'active'),
  role: v.optional(v.picklist(ROLES)),
  teamId: v.optional(id),
  locationId: v.optional(id),
  missing: v.optional(v.picklist(['shift', 'team'])),
  /** The id of the previous page's last person. */
  after: v.optional(id),
});
export type PeopleFilter = v.InferOutput<typeof peopleFilter>;

export const people = {
  list: route('GET', '/api/people', "People by name: all for an admin, else one's led teams")
    .input(peopleFilter)
    .output(v.object({ items: v.array(personSummary), more: v.boolean() })),
};
