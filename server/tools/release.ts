import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const WEB_EXPORT_DIRECTORY = join(SERVER_DIRECTORY, '../app/dist/web');
const COMPRESSIBLE_FILE_PATTERN = /\.(js|html|json|svg|webmanifest)$/;

// The bundled CommonJS packages call `require`, which an ES module lacks.
const REQUIRE_SHIM = `import { createRequire as createRequireShim } from 'node:module';
const require = createRequireShim(import.meta.url);`;

/** Writes `server.js` and everything it loads, except the web app, to `outputDirectory`. */
export async function writeServerRelease(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [join(SERVER_DIRECTORY, 'production/main.ts')],
    // One level down, like the sources, so that `../migrations` and `../data` still resolve.
    outdir: join(outputDirectory, 'bundle'),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: REQUIRE_SHIM },
    // Argon2 is a native addon. graphile-worker needs TypeScript only for a config file, which we lack.
    external: ['@node-rs/argon2', 'typescript'],
    logLevel: 'error',
  });
  await writeFile(join(outputDirectory, 'server.js'), "import './bundle/main.js';\n");
  await writeFile(join(outputDirectory, 'package.json'), '{ "private": true, "type": "module" }\n');

  for (const name of ['migrations', 'data']) {
    await cp(join(SERVER_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  const argon2Directory = dirname(createRequire(import.meta.url).resolve('@node-rs/argon2'));
  await cp(dirname(argon2Directory), join(outputDirectory, 'node_modules/@node-rs'), {
    recursive: true,
  });
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const contents = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(contents));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(contents, { level: 9 }));
}

/** Copies the existing web export to `outputDirectory`, with Brotli and gzip copies. */
export async function writeWebRelease(outputDirectory: string): Promise<void> {
  const webDirectory = join(outputDirectory, 'web');
  await cp(WEB_EXPORT_DIRECTORY, webDirectory, { recursive: true });
  const fileNames = await readdir(webDirectory, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
  await Promise.all(
    compressibleNames.map((name) => writeCompressedCopies(join(webDirectory, name))),
  );
}
