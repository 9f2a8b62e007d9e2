import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { generateServiceWorker } from './service-worker.ts';

test('the build fails if a file is too large to precache', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'standup-export-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'index.html'), '<!doctype html>');
  await writeFile(join(directory, 'large-chunk.js'), Buffer.alloc(6 * 1024 * 1024));

  await expect(generateServiceWorker(directory)).rejects.toThrow('large-chunk.js');
});
