import { existsSync, readdirSync, readFileSync } from 'node:fs';

const APP_SOURCE_DIRECTORY = new URL('../../app/src/', import.meta.url);

function readScreenDefinitions(file: URL) {
  const source = readFileSync(file, 'utf8');
  const definitions = [...source.matchAll(/path: '([^']*)',\s+place: '([^']+)'/g)];
  if (definitions.length !== source.split(/\bpath:/).length - 1)
    throw new Error(`Every path in ${file.pathname} must be a string literal followed by place`);
  return definitions.map(([, path, place]) => ({ path: `/${path}`, place }));
}

/** Every registered screen's path pattern. It is parsed, because Node cannot import the app. */
export function listScreenPaths({ isSignedIn }: { isSignedIn: boolean }): string[] {
  const featureNames = readdirSync(new URL('features', APP_SOURCE_DIRECTORY));
  return [...featureNames.map((name) => `features/${name}/feature.ts`), 'shell/screens.ts']
    .map((relativePath) => new URL(relativePath, APP_SOURCE_DIRECTORY))
    .filter((file) => existsSync(file))
    .flatMap(readScreenDefinitions)
    .filter(({ place }) => (place !== 'signed-out') === isSignedIn)
    .map(({ path }) => path);
}
