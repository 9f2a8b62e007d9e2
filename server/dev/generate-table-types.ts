import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createScratchDatabase } from './scratch-database.ts';

const outFile = fileURLToPath(new URL('../src/db/tables.ts', import.meta.url));
const scratch = await createScratchDatabase();
try {
  // The parsers named here match those that `openDatabase` sets.
  const options = [
    `--url=${scratch.url}`,
    `--out-file=${outFile}`,
    '--dialect=postgres',
    '--include-pattern=public.*',
    '--date-parser=string',
    '--type-mapping={"int8":"number","numeric":"number","json":"unknown","jsonb":"unknown"}',
  ];
  execFileSync('npx', ['kysely-codegen', ...options], { stdio: 'inherit' });
  execFileSync('npx', ['prettier', '--write', outFile], { stdio: 'inherit' });
} finally {
  await scratch.drop();
}
