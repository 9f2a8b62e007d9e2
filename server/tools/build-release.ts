import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { writeServerRelease, writeWebRelease } from './release.ts';

const outputDirectory = fileURLToPath(new URL('../../dist', import.meta.url));
await rm(outputDirectory, { recursive: true, force: true });
await writeServerRelease(outputDirectory);
await writeWebRelease(outputDirectory);
console.log('Built the release in dist/');
