import { runCommand } from '../production/commands/run-command.ts';
import type { TestServer } from './test-server.ts';

/** Runs a server command against `server`, and returns what it printed. */
export async function captureCommand(server: TestServer, argv: string[]) {
  let output = '';
  const appendLine = (line: string) => void (output += `${line}\n`);
  const exitCode = await runCommand(server.services, argv, { log: appendLine, error: appendLine });
  return { exitCode, output, setupLink: /^http\S+$/m.exec(output)?.[0] };
}
