import { pino } from 'pino';
import { createServer } from '../src/create-server.ts';
import { openDatabase } from '../src/db/database.ts';
import { hasDevelopmentMark } from '../src/db/development-mark.ts';
import { migrate } from '../src/db/migrate.ts';
import { readSettings } from './settings.ts';
import { serveWebApp } from './web-app.ts';

const env = readSettings();
const logger = pino();
const database = openDatabase(env.DATABASE_URL, logger);
if (await hasDevelopmentMark(database.db)) {
  console.error(
    'This is a development database, whose demo passwords are public. Set DATABASE_URL to another one.',
  );
  process.exit(1);
}
await migrate(database, new URL('../migrations/', import.meta.url));

const server = createServer({
  database,
  logger,
  clock: { now: Date.now },
  codeSender: {},
  transcriber: null,
  settings: {
    publicUrl: env.PUBLIC_URL,
    secret: env.SECRET,
    trustedProxies: env.TRUSTED_PROXIES,
    webhookHosts: env.WEBHOOK_HOSTS,
    smsCodeText: null,
  },
});
serveWebApp(server.http, new URL('../../app/dist/web/', import.meta.url));
await server.start({ host: env.HOST, port: env.PORT });

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop().then(() => database.close()));
}
