import { VOICE_DRAFT_PATH, type VoiceDraft } from '@standup/contract/voice';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../data/session.ts';
import { getRecordingStore } from './stored-recording.ts';

export type Transcription = ReturnType<typeof useTranscription>;

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Holds one finished recording until the server has turned it into a draft or the user discards it. */
export function useTranscription(onDraft: (draft: VoiceDraft) => void) {
  const session = useSession();
  const store = useMemo(() => getRecordingStore(session), [session]);
  const [recording, setRecording] = useState<{ audioBase64: string; isSilent: boolean } | null>(
    null,
  );
  const upload = useMutation({
    mutationFn: (audioBase64: string) =>
      session.upload<VoiceDraft>(VOICE_DRAFT_PATH, decodeBase64(audioBase64)),
  });

  useEffect(() => {
    void store.load().then((audioBase64) => {
      if (audioBase64) setRecording({ audioBase64, isSilent: false });
    });
  }, [store]);

  function removeRecording() {
    setRecording(null);
    void store.remove();
  }

  function uploadRecording(audioBase64: string) {
    // A callback passed to `mutate` does not run after unmount, so closing Compose keeps the recording.
    upload.mutate(audioBase64, {
      onSuccess(draft) {
        onDraft(draft);
        removeRecording();
      },
    });
  }

  return {
    recording,
    isUploading: upload.isPending,
    error: upload.error,
    draft: upload.data,
    uploadRecording,
    async saveRecording(audioBase64: string, isSilent: boolean) {
      // If the device's storage is full, the copy in memory can still be uploaded and retried.
      if (!isSilent) await store.save(audioBase64).catch(() => undefined);
      upload.reset();
      setRecording({ audioBase64, isSilent });
    },
    discardRecording() {
      upload.reset();
      removeRecording();
    },
  };
}
