import { isIP, isIPv6 } from 'node:net';
import { SECOND } from '@standup/domain/time';
import * as v from 'valibot';
import { createIntegerSchema } from './integer-schema.ts';
import { listMessagingErrors, messagingEntries } from './messaging/settings.ts';
import { speechEnvironmentEntries } from './speech/settings.ts';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_PAIRS = 24;
const SECRET_HINT = 'generate one with `openssl rand -base64 32`';

function createListSchema(itemSchema: v.GenericSchema<string>) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.array(itemSchema),
  );
}

/** Rejects a short secret, and one that repeats a few characters or a word. */
function isStrongSecret(secret: string): boolean {
  const pairs = new Set(Array.from(secret, (_, index) => secret.slice(index, index + 2)));
  return secret.length >= MIN_SECRET_LENGTH && pairs.size >= MIN_DISTINCT_CHARACTER_PAIRS;
}

function isOrigin(url: string): boolean {
  return /^https?:\/\/[^/]+\/?$/.test(url) && URL.canParse(url);
}

/** pg also accepts credentials without a host, for a Unix socket. */
function isConnectionUrl(url: string): boolean {
  return URL.canParse(url.replace('@/', '@localhost/'));
}

function isAddressRange(range: string): boolean {
  const [, address = range, prefixLength] = /^(.+)\/(\d+)$/.exec(range) ?? [];
  if (!isIP(address)) return false;
  if (prefixLength === undefined) return true;
  return Number(prefixLength) > 0 && Number(prefixLength) <= (isIPv6(address) ? 128 : 32);
}

const portSchema = createIntegerSchema(0, 65_535);

const settingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
      v.check(
        isConnectionUrl,
        'must be a valid URL, with any / ? or # in the password percent-encoded',
      ),
    ),
    DATABASE_CONNECTIONS: v.optional(createIntegerSchema(2, 1000), '10'),
    DATABASE_TIMEOUT_MS: v.optional(createIntegerSchema(100, 3600 * SECOND), '10000'),
    PUBLIC_URL: v.pipe(
      v.string(),
      v.check(isOrigin, 'must be an origin, such as https://standup.example.com'),
      v.transform((url) => new URL(url).origin),
    ),
    SECRET: v.pipe(
      v.string(),
      v.check(
        isStrongSecret,
        `must have at least ${MIN_SECRET_LENGTH} random characters: ${SECRET_HINT}`,
      ),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(portSchema, '3000'),
    METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
    METRICS_PORT: v.optional(portSchema),
    LOG_LEVEL: v.optional(
      v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
      'info',
    ),
    TRUSTED_PROXIES: v.optional(
      createListSchema(
        v.pipe(
          v.string(),
          v.check(isAddressRange, 'must be an IP address, or a CIDR range other than /0'),
        ),
      ),
      '',
    ),
    WEBHOOK_HOSTS: v.optional(
      createListSchema(
        v.pipe(v.string(), v.excludes('/', 'must be a host name, not a URL'), v.toLowerCase()),
      ),
      'hooks.slack.com',
    ),
    ...messagingEntries,
    ...speechEnvironmentEntries,
  },
  'is not set',
);

export type Environment = v.InferOutput<typeof settingsSchema>;

/** A failure that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

/** Throws one `StartupError` that names every invalid variable. An empty variable counts as unset. */
export function parseSettings(variables: NodeJS.ProcessEnv): Environment {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = v.safeParse(settingsSchema, setVariables);
  const schemaErrors =
    result.issues?.map((issue) => `${v.getDotPath(issue)} ${issue.message}`) ?? [];
  const errors = [...schemaErrors, ...listMessagingErrors(setVariables)];
  if (!result.success || errors.length > 0) throw new StartupError(errors.join('\n'));
  return result.output;
}
