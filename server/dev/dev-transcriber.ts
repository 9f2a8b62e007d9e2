import * as v from 'valibot';
import { createTranscriber, speechEnvironmentEntries } from '../production/speech/settings.ts';
import type { Transcriber } from '../src/ports.ts';
import { SetupProblem } from './environment.ts';

const SAMPLE_TRANSCRIPT =
  'This is a sample transcript, not what you said. ' +
  'Next, set SPEECH_URL to replace this sample with your own words. ' +
  "I'm blocked by this sample blocker.";

/** Ignores the audio and returns a transcript that says it is a sample. */
export const sampleTranscriber: Transcriber = {
  transcribe: () => Promise.resolve(SAMPLE_TRANSCRIPT),
};

/** Selects the production adapter if `env` has SPEECH_URL. `description` is printed at start-up. */
export function selectDevTranscriber(env: NodeJS.ProcessEnv) {
  const result = v.safeParse(v.object(speechEnvironmentEntries), env);
  if (!result.success) {
    const [issue] = result.issues;
    throw new SetupProblem(`${v.getDotPath(issue)} ${issue.message}`);
  }
  const { SPEECH_URL } = result.output;
  return {
    transcriber: createTranscriber(result.output) ?? sampleTranscriber,
    description: SPEECH_URL
      ? `Voice recordings are transcribed by ${new URL(SPEECH_URL).origin}.`
      : 'Voice uses a stand-in that returns a sample transcript. Set SPEECH_URL to transcribe speech: see docs/voice.md.',
  };
}
