import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo } from 'react';
import { type Recorder, RECORDING_BIT_RATE } from './recorder.ts';

// HIGH_QUALITY is m4a on both platforms. LOW_QUALITY is 3gp on Android, which the server rejects.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: RECORDING_BIT_RATE,
  isMeteringEnabled: true,
};
const KEEP_AWAKE_TAG = 'voice-recording';

function createRecorder(
  audioRecorder: AudioRecorder,
): Recorder & { releaseResources(): Promise<void> } {
  let outputFile: File | null = null;

  async function releaseResources(): Promise<void> {
    if (!outputFile) return;
    if (outputFile.exists) outputFile.delete();
    outputFile = null;
    // A failure to restore these must not lose a finished recording.
    await Promise.allSettled([
      deactivateKeepAwake(KEEP_AWAKE_TAG),
      setAudioModeAsync({ allowsRecording: false }),
    ]);
  }

  async function stopRecording(): Promise<string> {
    const file = outputFile;
    if (!file) throw new Error('stop() was called with no recording in progress');
    try {
      await audioRecorder.stop();
      return await file.base64();
    } finally {
      await releaseResources();
    }
  }

  return {
    releaseResources,
    async start() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return 'denied';
      // iOS rejects `allowsRecording` without `playsInSilentMode`.
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      // Without the options, iOS would reuse the previous recording's file.
      await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
      if (!audioRecorder.uri) throw new Error('The prepared recorder has no uri');
      outputFile = new File(audioRecorder.uri);
      try {
        // expo-audio pauses the recording when the screen locks.
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        audioRecorder.record();
      } catch (error) {
        // Android cannot prepare the recorder again until it has been stopped.
        await stopRecording();
        throw error;
      }
      return 'started';
    },
    getStatus() {
      const { durationMillis, metering = -Infinity } = audioRecorder.getStatus();
      return { durationMs: durationMillis, decibels: metering };
    },
    stop: stopRecording,
  };
}

export function useRecorder(): Recorder {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const recorder = useMemo(() => createRecorder(audioRecorder), [audioRecorder]);
  useEffect(() => () => void recorder.releaseResources(), [recorder]);
  return recorder;
}
