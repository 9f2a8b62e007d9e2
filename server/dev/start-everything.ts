// One address in front of the API and Metro. It is a process of its own, so that the browser's
// hot-reload socket survives the API's restarts.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy, { type FastifyHttpProxyOptions } from '@fastify/http-proxy';
import Fastify from 'fastify';
import { pino } from 'pino';
import { renderUnicodeCompact } from 'uqr';
import { SERVER_PREFIXES } from '../src/http/server-paths.ts';
import { openDevDatabase } from './dev-database.ts';
import { exitOnSetupProblem, PORT } from './environment.ts';
import { freePort } from './free-port.ts';
import { onlyFromLoopback } from './loopback.ts';

const forPhone = process.argv.includes('--phone');
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const host = (forPhone && lanAddress) || 'localhost';
const publicUrl = `http://${host}:${PORT}`;

function run(script: string, args: string[], folder: string, env: NodeJS.ProcessEnv): void {
  const child = spawn(process.execPath, [createRequire(import.meta.url).resolve(script), ...args], {
    cwd: new URL(folder, import.meta.url),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(200);
}

await (await openDevDatabase(pino({ level: 'warn' })).catch(exitOnSetupProblem)).close();
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);
const api = `http://localhost:${apiPort}`;
const metro = `http://localhost:${metroPort}`;

// Both check a request's origin against its host, so they must see the one that the browser used.
const replyOptions: FastifyHttpProxyOptions['replyOptions'] = {
  rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.host }),
};
const front = Fastify();
for (const prefix of SERVER_PREFIXES)
  await front.register(proxy, { upstream: api, prefix, rewritePrefix: prefix, replyOptions });
await front.register(proxy, {
  upstream: api,
  prefix: '/dev',
  rewritePrefix: '/dev',
  preHandler: onlyFromLoopback,
});
await front.register(proxy, { upstream: metro, websocket: true, replyOptions });
await front.listen({ host: forPhone ? '0.0.0.0' : 'localhost', port: PORT });

run(
  'expo/bin/cli',
  ['start', '--port', String(metroPort), forPhone ? '--lan' : '--localhost'],
  '../../app/',
  {
    CI: undefined,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
);
await untilAnswering(`${metro}/status`);
run('tsx/cli', ['watch', '--clear-screen=false', 'server/dev/start-server.ts'], '../../', {
  PORT: String(apiPort),
  PUBLIC_URL: publicUrl,
});

if (forPhone) {
  await untilAnswering(`${api}/health`);
  const link = `exp://${host}:${metroPort}/--/connect?server=${encodeURIComponent(publicUrl)}`;
  console.log(
    `\nScan this with Expo Go, on the same network:\n\n${renderUnicodeCompact(link)}\n${link}`,
  );
}
