import { existsSync } from 'node:fs';

const envFile = new URL('../../.env', import.meta.url);
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/standup_dev';
export const PORT = Number(process.env.PORT ?? 3000);
export const MIGRATIONS = new URL('../migrations/', import.meta.url);

/** A problem that the developer can put right, told in one sentence and without a stack. */
export class SetupProblem extends Error {
  override stack = this.message;
}

export function exitOnSetupProblem(error: unknown): never {
  if (!(error instanceof SetupProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}
