import { usePreventRemove } from '@react-navigation/native';
import { MINUTE } from '@standup/domain/time';
import { usePrefetchQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useDevice } from '../../device/device.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import type { Transcription } from './use-transcription.ts';

export type RecorderError = 'notConfigured' | 'denied' | 'insecure' | 'recorderFailed';

/** Operates the device's recorder, and passes each finished recording to `transcription`. */
export function useRecording(transcription: Transcription) {
  const { useRecorder } = useDevice();
  const recorder = useRecorder();
  const navigation = useNavigator();
  const [state, setState] = useState<'idle' | 'starting' | 'recording' | 'saving' | 'cancelling'>(
    'idle',
  );
  const [error, setError] = useState<RecorderError | null>(null);

  const { cache, queries } = useSession();
  const statusQuery = queries.voice.getStatus.queryOptions({
    staleTime: 10 * MINUTE,
    retry: false,
    networkMode: 'always',
  });
  usePrefetchQuery(statusQuery);

  async function startRecorder(): Promise<RecorderError | 'started'> {
    // A failed status request does not prevent recording: the upload reports its own error.
    const status = await cache.fetchQuery(statusQuery).catch(() => null);
    if (status?.isConfigured === false) return 'notConfigured';
    return recorder.start().catch(() => 'recorderFailed');
  }

  async function startRecording() {
    setState('starting');
    setError(null);
    const result = await startRecorder();
    if (result === 'started') {
      Keyboard.dismiss();
      setState('recording');
    } else {
      setError(result);
      setState('idle');
    }
  }

  async function stopRecording(handleAudio?: (audioBase64: string) => Promise<void>) {
    setState(handleAudio ? 'saving' : 'cancelling');
    try {
      const audioBase64 = await recorder.stop();
      await handleAudio?.(audioBase64);
    } catch {
      setError('recorderFailed');
    }
    setState('idle');
  }

  // Closing Compose keeps a recording in progress, as it keeps typed text.
  usePreventRemove(state === 'recording', async ({ data }) => {
    await stopRecording((audioBase64) => transcription.saveRecording(audioBase64, false));
    navigation.dispatch(data.action);
  });

  return {
    state,
    error,
    getStatus: recorder.getStatus,
    clearError: () => setError(null),
    startRecording,
    cancelRecording: () => stopRecording(),
    finishRecording: ({ isSilent }: { isSilent: boolean }) =>
      stopRecording(async (audioBase64) => {
        await transcription.saveRecording(audioBase64, isSilent);
        // Recognisers can invent words for silence, so it is uploaded only on request.
        if (!isSilent) transcription.uploadRecording(audioBase64);
      }),
  };
}
