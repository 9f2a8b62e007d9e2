import { type Logger, pino } from 'pino';
import { createServer, type Server } from '../src/create-server.ts';
import { DatabaseUnavailableError } from '../src/db/connection.ts';
import { type Database, openDatabase } from '../src/db/database.ts';
import { hasDevelopmentMark } from '../src/db/development-mark.ts';
import { migrate } from '../src/db/migrate.ts';
import { runCommand } from './commands/run-command.ts';
import { createCodeSender } from './messaging/code-sender.ts';
import { parseSettings, type Environment, StartupError } from './settings.ts';
import { createTranscriber } from './speech/settings.ts';
import { serveWebApp } from './web-app.ts';

// Relative to the release's bundle directory.
const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);
const WEB_DIRECTORY = new URL('../web/', import.meta.url);

/** Uses its own connections, without a timeout, because a migration can take minutes. */
async function prepareDatabase(env: Environment, logger: Logger): Promise<void> {
  const database = openDatabase(env.DATABASE_URL, logger);
  try {
    if (await hasDevelopmentMark(database.db)) {
      throw new StartupError(
        'DATABASE_URL names a development database, whose demo passwords are public. Use another one.',
      );
    }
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

try {
  const env = parseSettings(process.env);
  const logger = pino({ level: env.LOG_LEVEL });
  await prepareDatabase(env, logger);
  const database = openDatabase(env.DATABASE_URL, logger, {
    maxConnections: env.DATABASE_CONNECTIONS,
    timeoutMs: env.DATABASE_TIMEOUT_MS,
  });
  const server = createProductionServer(env, database, logger);
  const args = process.argv.slice(2);
  if (args.length > 0) process.exitCode = await runCommand(server.services, args);
  else await serveUntilShutdown(server, env);
  await database.close();
} catch (error) {
  if (!(error instanceof StartupError || error instanceof DatabaseUnavailableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
