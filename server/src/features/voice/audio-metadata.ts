import { BufferSource, Input, MP4, OGG, WAVE, WEBM } from 'mediabunny';

export interface AudioMetadata {
  extension: string;
  mimeType: string;
  durationSeconds: number;
}

// Phones and Safari record MP4, Chromium records WebM, and Firefox records Ogg.
const CONTAINERS = [
  { format: MP4, extension: 'm4a', mimeType: 'audio/mp4' },
  { format: WEBM, extension: 'webm', mimeType: 'audio/webm' },
  { format: OGG, extension: 'ogg', mimeType: 'audio/ogg' },
  { format: WAVE, extension: 'wav', mimeType: 'audio/wav' },
];

/** Returns null unless `bytes` is a supported container with an audio track. */
export async function readAudioMetadata(bytes: Uint8Array): Promise<AudioMetadata | null> {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: CONTAINERS.map(({ format }) => format),
  });
  try {
    const inputFormat = await input.getFormat();
    const container = CONTAINERS.find(({ format }) => format === inputFormat);
    const audioTracks = await input.getAudioTracks();
    if (!container || audioTracks.length === 0) return null;
    // Computed from the packets, because Chromium's WebM has no duration in its header.
    const durationSeconds = await input.computeDuration(audioTracks);
    return { extension: container.extension, mimeType: container.mimeType, durationSeconds };
  } catch {
    // mediabunny has no common error class for malformed input.
    return null;
  } finally {
    input.dispose();
  }
}
