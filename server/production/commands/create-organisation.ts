import { parseArgs } from 'node:util';
import { name } from '@standup/contract/fields';
import { emailAddress } from '@standup/contract/people';
import { PLANS } from '@standup/domain/vocabulary';
import { isTimeZone } from '@standup/domain/zone';
import pg from 'pg';
import * as v from 'valibot';
import { recordAuditEvents } from '../../src/features/audit/service.ts';
import { createOrganisation } from '../../src/features/organisation/service.ts';
import { addPeople } from '../../src/features/people/service.ts';
import { createSetupLink } from '../../src/features/sign-in/tokens.ts';
import { reachable } from '../../src/refusal.ts';
import type { Scope } from '../../src/services.ts';
import { CommandError, type CommandResult } from './command.ts';

const optionsSchema = v.object(
  {
    name,
    timezone: v.pipe(
      v.string(),
      v.check(isTimeZone, 'Use an IANA time zone such as Europe/London'),
    ),
    'admin-name': name,
    'admin-email': emailAddress,
    plan: v.picklist(PLANS, 'Use basic or pro'),
  },
  'This option is required',
);

function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      name: { type: 'string' },
      timezone: { type: 'string' },
      'admin-name': { type: 'string' },
      'admin-email': { type: 'string' },
      plan: { type: 'string', default: 'pro' },
    },
  });
  const result = v.safeParse(optionsSchema, values, { abortPipeEarly: true });
  if (result.success) return result.output;
  const errors = result.issues.map((issue) => `--${v.getDotPath(issue)}: ${issue.message}`);
  throw new CommandError(errors.join('\n'));
}

/** The admin has no shift, and so no absences, until one is assigned. */
async function createFirstAdmin(
  scope: Scope,
  orgId: string,
  admin: { name: string; email: string },
) {
  try {
    const [created] = await addPeople(scope, orgId, [{ ...admin, role: 'admin', shifts: [] }]);
    return reachable(created);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'users_email_key') {
      throw new CommandError(`--admin-email: An account already uses ${admin.email}`);
    }
    throw error;
  }
}

export async function runCreateOrganisation(scope: Scope, args: string[]): Promise<CommandResult> {
  const { 'admin-name': adminName, 'admin-email': email, ...organisation } = parseOptions(args);
  const orgId = await createOrganisation(scope, organisation);
  const admin = await createFirstAdmin(scope, orgId, { name: adminName, email });

  const summary = `Created ${organisation.name} with ${admin.name} as its admin`;
  await recordAuditEvents(
    { ...scope, actor: { id: null, orgId } },
    { action: 'organisation.created', summary, subjectId: admin.id },
  );
  return { message: `${summary}.`, setupLink: await createSetupLink(scope, admin.id) };
}
