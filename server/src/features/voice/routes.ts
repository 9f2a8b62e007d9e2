import { signedIn } from '../../http/implement.ts';
import { createVoiceDraft } from './service.ts';

export const voice = {
  getStatus: signedIn.voice.getStatus.handler(({ context }) => ({
    isConfigured: context.transcriber !== null,
  })),
  createDraft: signedIn.voice.createDraft.handler(({ context, input }) =>
    createVoiceDraft(context, input.bytes),
  ),
};
