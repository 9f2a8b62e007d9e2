import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { devSettings } from '../../dev/settings.ts';
import { writeServerRelease } from '../../tools/release.ts';

// The test server's secret, so that a release process accepts the tokens of test users.
const DEFAULT_ENVIRONMENT = {
  PUBLIC_URL: 'http://127.0.0.1',
  SECRET: devSettings('').secret,
  PORT: '0',
};

// As in `npm start` and docs/operations.md.
const HEAP_LIMIT_OPTION = '--max-old-space-size=1024';

/** Builds the server's release in a temporary directory outside the checkout. */
export async function buildTestRelease() {
  const directory = await mkdtemp(join(tmpdir(), 'standup-release-'));
  await writeServerRelease(directory);
  await mkdir(join(directory, 'web'));
  return { directory, remove: () => rm(directory, { recursive: true, force: true }) };
}

/** Runs `node server.js` with `args` until it exits. A non-zero exit code rejects. */
export function runReleaseCommand(directory: string, env: object, args: string[] = []) {
  return promisify(execFile)(process.execPath, ['server.js', ...args], {
    cwd: directory,
    env: { ...DEFAULT_ENVIRONMENT, ...env },
  });
}

/** Starts `node server.js` in `directory` and resolves when it listens. */
export async function startReleaseProcess(directory: string, env: object) {
  const child = spawn(process.execPath, [HEAP_LIMIT_OPTION, 'server.js'], {
    cwd: directory,
    env: { ...DEFAULT_ENVIRONMENT, ...env },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      const address = /Server listening at (http[^"]+)/.exec(output)?.[1];
      if (address) resolve(address);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    void exitCode.then((code) =>
      reject(new Error(`server.js exited with code ${code}: ${output}`)),
    );
  });

  return {
    url,
    pid: child.pid,
    getOutput: () => output,
    /** Sends `signal` and resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
