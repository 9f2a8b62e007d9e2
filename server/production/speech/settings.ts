import { SECOND } from '@standup/domain/time';
import * as v from 'valibot';
import type { Transcriber } from '../../src/ports.ts';
import { createIntegerSchema } from '../integer-schema.ts';
import { createOpenAiTranscriber } from './openai-transcriber.ts';

// Node's fetch stops waiting for response headers after 300 seconds.
const MAX_TIMEOUT_SECONDS = 300;

/** Entries for the schema of `process.env`. */
export const speechEnvironmentEntries = {
  SPEECH_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^https?:\/\/[^/@]+\/./,
        'must be an http(s) URL with a path and without credentials',
      ),
      v.url('must be a valid URL'),
    ),
  ),
  SPEECH_MODEL: v.optional(v.string(), 'whisper-1'),
  SPEECH_API_KEY: v.optional(v.string()),
  SPEECH_TIMEOUT_SECONDS: v.optional(createIntegerSchema(1, MAX_TIMEOUT_SECONDS), '120'),
};

type SpeechEnvironment = v.InferOutput<v.ObjectSchema<typeof speechEnvironmentEntries, undefined>>;

/** Returns null when SPEECH_URL is not set. */
export function createTranscriber(env: SpeechEnvironment): Transcriber | null {
  if (!env.SPEECH_URL) return null;
  return createOpenAiTranscriber({
    url: env.SPEECH_URL,
    model: env.SPEECH_MODEL,
    apiKey: env.SPEECH_API_KEY,
    timeoutMs: env.SPEECH_TIMEOUT_SECONDS * SECOND,
  });
}
