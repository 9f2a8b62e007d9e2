// Writes the contract without its schemas, so that the app's API client starts without them.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { minifyContractRouter } from '@orpc/contract';
import { contract } from '@standup/contract';
import { format, resolveConfig } from 'prettier';

const filepath = fileURLToPath(new URL('../../contract/src/route-table.json', import.meta.url));
const json = JSON.stringify(minifyContractRouter(contract), (key, value: unknown) =>
  key === 'summary' && typeof value === 'string' ? undefined : value,
);
await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
