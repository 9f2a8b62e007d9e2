// Bundles the app into dist/<platform> for each platform named: web, ios or android.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { generateServiceWorker } from './service-worker.ts';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

for (const platform of process.argv.slice(2)) {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', platform, '--output-dir', `dist/${platform}`, ...bytecode],
    {
      cwd: new URL('..', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (platform === 'web')
    await generateServiceWorker(fileURLToPath(new URL('../dist/web', import.meta.url)));
  console.log(`Exported the app for ${platform}`);
}
