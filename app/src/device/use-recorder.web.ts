import { useEffect, useMemo, useRef } from 'react';
import { type Recorder, RECORDING_BIT_RATE } from './recorder.ts';

// About 170 ms at 48 kHz, so that consecutive level readings overlap.
const LEVEL_WINDOW_SAMPLES = 8192;

type Capture = ReturnType<typeof startCapture>;

function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function startCapture(stream: MediaStream) {
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: LEVEL_WINDOW_SAMPLES });
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(LEVEL_WINDOW_SAMPLES);

  const mediaRecorder = new MediaRecorder(stream, { audioBitsPerSecond: RECORDING_BIT_RATE });
  const chunks: Blob[] = [];
  mediaRecorder.ondataavailable = ({ data }) => chunks.push(data);
  // Registered now, because unplugging the microphone also stops the recorder.
  const stopEvent = new Promise((resolve) => mediaRecorder.addEventListener('stop', resolve));
  mediaRecorder.start();
  const startTime = performance.now();

  return {
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
      return { durationMs: performance.now() - startTime, decibels: 20 * Math.log10(peak) };
    },
    async stop(): Promise<Blob> {
      mediaRecorder.stop();
      stopTracks(stream);
      await Promise.all([stopEvent, audioContext.close()]);
      return new Blob(chunks);
    },
  };
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Resolves with null if the permission is denied. */
async function openMicrophone(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export function useRecorder(): Recorder {
  const captureRef = useRef<Capture | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      void captureRef.current?.stop();
      captureRef.current = null;
    };
  }, []);

  return useMemo<Recorder>(
    () => ({
      async start() {
        if (!window.isSecureContext) return 'insecure';
        const stream = await openMicrophone();
        if (!stream) return 'denied';
        if (!isMountedRef.current) {
          stopTracks(stream);
          throw new Error('The recorder was unmounted during the permission prompt');
        }
        captureRef.current = startCapture(stream);
        return 'started';
      },
      getStatus: () => captureRef.current?.getStatus() ?? { durationMs: 0, decibels: -Infinity },
      async stop() {
        const capture = captureRef.current;
        if (!capture) throw new Error('stop() was called with no recording in progress');
        captureRef.current = null;
        return readAsBase64(await capture.stop());
      },
    }),
    [],
  );
}
