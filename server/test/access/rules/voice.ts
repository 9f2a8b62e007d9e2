import { sampleTranscriber } from '../../../dev/dev-transcriber.ts';
import { createSilentWav } from '../../wav.ts';
import { type AccessRules, SIGNED_IN } from '../fixture.ts';

export const rules: AccessRules = {
  'voice.getStatus': { allowed: SIGNED_IN },
  'voice.createDraft': {
    allowed: SIGNED_IN,
    getInput({ server }) {
      server.services.transcriber = sampleTranscriber;
      return { bytes: createSilentWav(1) };
    },
  },
};
