import type { Instant } from '@standup/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database.ts';
import type { Clock, CodeSender, Transcriber } from './ports.ts';

export interface Settings {
  /** The origin at which people reach the app, such as `https://standup.example.com`. */
  publicUrl: string;
  /** Every signing and encryption key is derived from this. */
  secret: string;
  /** Addresses or ranges of the proxies whose forwarding headers are believed. */
  trustedProxies: string[];
  /** The hosts to which a digest may be posted. */
  webhookHosts: string[];
  /** The wording of a code sent by SMS, with `{code}` in it. Null for the usual one. */
  smsCodeText: string | null;
}

export interface Services {
  db: Db;
  clock: Clock;
  codeSender: CodeSender;
  transcriber: Transcriber | null;
  logger: FastifyBaseLogger;
  settings: Settings;
}

/** One piece of work, such as a request or a sweep. All of it happens at one reading of the clock. */
export interface Scope extends Services {
  now: Instant;
}

export function beginScope(services: Services): Scope {
  const { db, clock, codeSender, transcriber, logger, settings } = services;
  // With a spread followed by a new key, Node 20 would create a hidden class for every request.
  return { db, clock, codeSender, transcriber, logger, settings, now: clock.now() };
}
