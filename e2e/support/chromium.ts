import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupProblem } from '../../server/dev/environment.ts';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths(): string[] {
  if (process.env.CHROMIUM_PATH) return [process.env.CHROMIUM_PATH];
  const directories = (process.env.PATH ?? '').split(delimiter);
  const paths = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  return [...paths, ...MACOS_PATHS];
}

export function findChromium(): string {
  const path = listCandidatePaths().find((candidate) => existsSync(candidate));
  if (!path)
    throw new SetupProblem('Cannot find Chromium: install it, or set CHROMIUM_PATH in .env.');
  return path;
}
