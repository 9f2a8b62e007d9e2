import * as v from 'valibot';

const list = (fallback: string) =>
  v.pipe(
    v.optional(v.string(), fallback),
    v.transform((text) =>
      text
        .split(',')
        .map((item) => item.trim())
        .filter(Boolean),
    ),
  );

const environment = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
    PUBLIC_URL: v.pipe(
      v.string(),
      v.regex(/^https?:\/\/[^/]+\/?$/, 'must be an origin, such as https://standup.example.com'),
      v.url('must be a valid address'),
      v.transform((url) => new URL(url).origin),
    ),
    SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.pipe(v.optional(v.string(), '3000'), v.digits('must be a number'), v.transform(Number)),
    TRUSTED_PROXIES: list(''),
    WEBHOOK_HOSTS: list('hooks.slack.com'),
  },
  'is not set',
);

/** Names every problem at once, and stops the process if there is any. */
export function readSettings() {
  const result = v.safeParse(environment, process.env);
  if (result.success) return result.output;
  for (const issue of result.issues) console.error(`${v.getDotPath(issue)} ${issue.message}`);
  process.exit(1);
}
