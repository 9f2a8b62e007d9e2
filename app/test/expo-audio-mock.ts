import { File, Paths } from 'expo-file-system';
import { createSilentWav } from '../../server/test/wav.ts';

function createInitialState() {
  return {
    isGranted: true,
    isBusy: false,
    allowsRecording: false,
    isPrepared: false,
    isRecording: false,
    durationMillis: 1000,
    metering: -30,
  };
}

/** The state of the mocked native module. Tests read and change it. */
export const audioState = createInitialState();
export const recordedFile = new File(Paths.cache, 'recording.m4a');

export function resetAudioState() {
  Object.assign(audioState, createInitialState());
}

// Enforces the preconditions of expo-audio's Swift and Kotlin recorders.
const audioRecorder = {
  uri: recordedFile.uri,
  async prepareToRecordAsync() {
    if (audioState.isPrepared) throw new Error('The recorder is already prepared');
    audioState.isPrepared = true;
    recordedFile.create({ overwrite: true });
  },
  record() {
    if (audioState.isBusy) throw new Error('Another app is using the microphone');
    if (!audioState.allowsRecording) throw new Error('The audio mode does not allow recording');
    audioState.isRecording = audioState.isPrepared;
  },
  getStatus: () => ({ durationMillis: audioState.durationMillis, metering: audioState.metering }),
  async stop() {
    if (audioState.isRecording) recordedFile.write(new Uint8Array(createSilentWav(0.1)));
    Object.assign(audioState, { isPrepared: false, isRecording: false });
  },
};

export const expoAudioMock = {
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: () => audioRecorder,
  requestRecordingPermissionsAsync: async () => ({ granted: audioState.isGranted }),
  async setAudioModeAsync({ allowsRecording, playsInSilentMode }) {
    if (allowsRecording && !playsInSilentMode)
      throw new Error('allowsRecording requires playsInSilentMode');
    audioState.allowsRecording = allowsRecording;
  },
};
