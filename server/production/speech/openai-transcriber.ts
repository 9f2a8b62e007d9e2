import * as v from 'valibot';
import type { Transcriber } from '../../src/ports.ts';

export interface OpenAiTranscriberOptions {
  /** The full URL of the endpoint, including its path. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

// whisper.cpp reports a failure with status 200 and an `error` field.
const successBody = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ text: v.string(), error: v.nullish(v.never()) }),
);

async function postRecording(
  { url, model, apiKey, timeoutMs }: OpenAiTranscriberOptions,
  file: File,
) {
  const form = new FormData();
  form.set('file', file);
  form.set('model', model);
  form.set('response_format', 'json');

  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: 'POST',
      body: form,
      headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
      // A redirect could send the audio to a host that the operator did not configure.
      redirect: 'manual',
      signal,
    });
    return { isSuccess: response.ok, status: response.status, body: await response.text() };
  } catch (error) {
    const networkError = (error as Error).cause as NodeJS.ErrnoException | undefined;
    const reason = signal.aborted
      ? `timeout after ${timeoutMs} ms`
      : (networkError?.code ?? 'network error');
    throw new Error(`Request to the speech endpoint failed: ${reason}`, { cause: error });
  }
}

/** A client for OpenAI's transcription API. Its errors never quote a response body, which can hold speech. */
export function createOpenAiTranscriber(options: OpenAiTranscriberOptions): Transcriber {
  return {
    async transcribe(file) {
      const { isSuccess, status, body } = await postRecording(options, file);
      if (!isSuccess) throw new Error(`The speech endpoint returned status ${status}`);
      const result = v.safeParse(successBody, body);
      if (!result.success) {
        throw new Error(
          `The speech endpoint returned status ${status} with an "error" field or without a "text" field`,
        );
      }
      return result.output.text;
    },
  };
}
