import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Hermes ships no compiler for Linux on Arm.
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/**
 * Bundles the Expo project in `projectDirectory` for `platform`, and returns the output directory.
 * `environment` adds Expo CLI settings.
 */
export function exportProject(projectDirectory: URL, platform: string, environment = {}): string {
  const outputDirectory = fileURLToPath(new URL(`dist/${platform}`, projectDirectory));
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
      ...BYTECODE_ARGS,
    ],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return outputDirectory;
}
