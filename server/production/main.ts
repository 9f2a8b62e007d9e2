import { sql } from 'kysely';
import { type Logger, pino } from 'pino';
import { createServer, type Server } from '../src/create-server.ts';
import { DatabaseUnavailableError } from '../src/db/connection.ts';
import { type Database, type Db, openDatabase } from '../src/db/database.ts';
import { hasDevelopmentMark } from '../src/db/development-mark.ts';
import { migrate } from '../src/db/migrate.ts';
import { runCommand, USAGE } from './commands/run-command.ts';
import { createCodeSender } from './messaging/code-sender.ts';
import { parseSettings, type Environment, StartupError } from './settings.ts';
import { createTranscriber } from './speech/settings.ts';
import { serveWebApp } from './web-app.ts';

// Relative to the release's bundle directory.
const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);
const WEB_DIRECTORY = new URL('../web/', import.meta.url);

/** With another encoding the migrations succeed, but no user can be inserted. */
async function assertUtf8Encoding(db: Db): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(sql<string>`current_setting('server_encoding')`.as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding !== 'UTF8') {
    throw new StartupError(
      `DATABASE_URL names a database with the encoding ${encoding}. Create one with UTF8.`,
    );
  }
}

/** Uses its own connections, without a timeout, because a migration can take minutes. */
async function prepareDatabase(env: Environment, logger: Logger): Promise<void> {
  const database = openDatabase(env.DATABASE_URL, logger);
  try {
    if (await hasDevelopmentMark(database.db)) {
      throw new StartupError(
        'DATABASE_URL names a development database, whose demo passwords are public. Use another one.',
      );
    }
    await assertUtf8Encoding(database.db);
    await migrate(database, MIGRATIONS_DIRECTORY);
  } finally {
    await database.close();
  }
}

function createProductionServer(env: Environment, database: Database, logger: Logger): Server {
  return createServer({
    database,
    logger,
    clock: { now: Date.now },
    codeSender: createCodeSender(env),
    transcriber: createTranscriber(env),
    settings: {
      publicUrl: env.PUBLIC_URL,
      secret: env.SECRET,
      trustedProxies: env.TRUSTED_PROXIES,
      webhookHosts: env.WEBHOOK_HOSTS,
      smsCodeText: env.SMS_CODE_TEXT ?? null,
    },
  });
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

async function serveUntilShutdown(server: Server, env: Environment): Promise<void> {
  serveWebApp(server.http, WEB_DIRECTORY, env.PUBLIC_URL);
  if (env.METRICS_PORT !== undefined) {
    const { serveMetrics } = await import('./metrics.ts');
    await serveMetrics(server.http, { host: env.METRICS_HOST, port: env.METRICS_PORT });
  }
  const shutdownSignal = waitForShutdownSignal();
  await server.start({ host: env.HOST, port: env.PORT });
  server.services.logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await server.stop();
}

/** Runs the command in `args`, or without one the server. */
async function runProcess(args: string[]): Promise<void> {
  const env = parseSettings(process.env);
  const logger = pino({ level: env.LOG_LEVEL });
  await prepareDatabase(env, logger);
  const database = openDatabase(env.DATABASE_URL, logger, {
    maxConnections: env.DATABASE_CONNECTIONS,
    timeoutMs: env.DATABASE_TIMEOUT_MS,
  });
  const server = createProductionServer(env, database, logger);
  if (args.length > 0) process.exitCode = await runCommand(server.services, args);
  else await serveUntilShutdown(server, env);
  await database.close();
}

try {
  const args = process.argv.slice(2);
  if (args.includes('--help')) console.log(USAGE);
  else await runProcess(args);
} catch (error) {
  if (!(error instanceof StartupError || error instanceof DatabaseUnavailableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
