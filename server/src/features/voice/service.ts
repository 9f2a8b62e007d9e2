import type { VoiceDraft } from '@standup/contract/voice';
import { LIMITS } from '@standup/domain/limits';
import { hasSpeech, splitTranscript } from '@standup/domain/split-transcript';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { readAudioMetadata } from './audio-metadata.ts';

// A recorder that is stopped at the limit overshoots by a timer interval and the codec's padding.
const DURATION_TOLERANCE_SECONDS = 2;

async function createAudioFile(bytes: Uint8Array<ArrayBuffer>): Promise<File> {
  const metadata = await readAudioMetadata(bytes);
  if (!metadata) {
    throw new Refusal(
      400,
      'INVALID_RECORDING',
      'This recording could not be read. Record it again.',
    );
  }
  if (metadata.durationSeconds > LIMITS.recordingSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new Refusal(
      400,
      'RECORDING_TOO_LONG',
      `A recording can be at most ${LIMITS.recordingSeconds / 60} minutes long`,
    );
  }
  return new File([bytes], `recording.${metadata.extension}`, { type: metadata.mimeType });
}

/** Transcribes and splits a recording. Neither the audio nor the transcript is stored or logged. */
export async function createVoiceDraft(
  { transcriber, logger }: Scope,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<VoiceDraft> {
  if (!transcriber) {
    throw new Refusal(409, 'VOICE_NOT_CONFIGURED', 'Voice is not set up on this server');
  }
  const file = await createAudioFile(bytes);
  const transcript = await transcriber.transcribe(file).catch((error: Error) => {
    logger.error({ reason: error.message }, 'Transcription failed');
    throw new Refusal(503, 'TRANSCRIPTION_FAILED', 'The recording could not be turned into text');
  });
  if (!hasSpeech(transcript)) {
    throw new Refusal(
      422,
      'NO_SPEECH',
      'Nothing was heard. Check your microphone and record again.',
    );
  }
  return splitTranscript(transcript);
}
