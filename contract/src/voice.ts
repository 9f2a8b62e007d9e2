import { LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { noInput } from './fields.ts';
import { route } from './route.ts';

export const VOICE_DRAFT_PATH = '/api/voice/drafts';

const lines = v.array(v.string());
const voiceDraft = v.object({ finished: lines, next: lines, blockers: lines });
export type VoiceDraft = v.InferOutput<typeof voiceDraft>;

const MISSING_RECORDING = 'Send the recording as the request body';

export const voice = {
  getStatus: route('GET', '/api/voice', 'Whether this server can transcribe recordings', {
    pro: true,
  })
    .input(noInput)
    .output(v.object({ isConfigured: v.boolean() })),
  createDraft: route('POST', VOICE_DRAFT_PATH, 'Turn the recording in the body into draft lines', {
    pro: true,
    upload: { maxBytes: LIMITS.recordingBytes },
  })
    .input(v.object({ bytes: v.instance(Uint8Array, MISSING_RECORDING) }, MISSING_RECORDING))
    .output(voiceDraft),
};
