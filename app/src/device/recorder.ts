/** `insecure` is a browser page that was not loaded over HTTPS or from localhost. */
export type RecorderStartResult = 'started' | 'denied' | 'insecure';

export interface RecorderStatus {
  durationMs: number;
  /** The input level in dBFS: 0 is full scale, and silence can be -Infinity. */
  decibels: number;
}

/** Unmounting the component that owns a recorder releases the microphone and discards the audio. */
export interface Recorder {
  /** Requests the permission if needed. Rejects if the microphone is missing or busy. */
  start(): Promise<RecorderStartResult>;
  getStatus(): RecorderStatus;
  /** Resolves with the audio file in base64. */
  stop(): Promise<string>;
}

/** Three minutes take about 1.4 MB. */
export const RECORDING_BIT_RATE = 64_000;
