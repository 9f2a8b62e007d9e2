import { transact } from '../../src/db/transaction.ts';
import { Refusal } from '../../src/refusal.ts';
import { beginScope, type Services } from '../../src/services.ts';
import { CommandError } from './command.ts';
import { runCreateOrganisation } from './create-organisation.ts';
import { runRescueAdmin } from './rescue-admin.ts';

const COMMANDS = new Map([
  ['create-organisation', runCreateOrganisation],
  ['rescue-admin', runRescueAdmin],
]);

export const USAGE = `Usage:
  node dist/server.js create-organisation --name NAME --timezone ZONE
      --admin-name NAME --admin-email EMAIL [--plan basic|pro]
  node dist/server.js rescue-admin --admin EMAIL_OR_PHONE [--reset-two-step]`;

function isInputError(error: unknown): error is Error {
  if (error instanceof CommandError || error instanceof Refusal) return true;
  return error instanceof TypeError && 'code' in error && /^ERR_PARSE_ARGS_/.test(`${error.code}`);
}

/** Runs the command that `argv[0]` names in one transaction, and returns the exit code. */
export async function runCommand(
  services: Services,
  argv: string[],
  output: Pick<Console, 'log' | 'error'> = console,
): Promise<number> {
  try {
    const [commandName = '', ...args] = argv;
    const command = COMMANDS.get(commandName);
    if (!command) throw new CommandError(`Unknown command "${commandName}"`);
    const { message, setupLink } = await transact(beginScope(services), (scope) =>
      command(scope, args),
    );
    output.log(`${message}\n\nThis link signs the admin in once, within 72 hours:\n${setupLink}`);
    return 0;
  } catch (error) {
    if (!isInputError(error)) throw error;
    output.error(`${error.message}\n\n${USAGE}`);
    return 1;
  }
}
