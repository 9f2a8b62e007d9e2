import { splitTranscript } from '@standup/domain/split-transcript';
import { expect, test } from 'vitest';
import { sampleTranscriber, selectDevTranscriber } from './dev-transcriber.ts';

test('without SPEECH_URL, the stand-in is selected', () => {
  expect(selectDevTranscriber({}).transcriber).toBe(sampleTranscriber);
});

test('with SPEECH_URL, the production adapter is selected', () => {
  const { transcriber, description } = selectDevTranscriber({
    SPEECH_URL: 'http://127.0.0.1:8080/inference',
  });

  expect(transcriber).not.toBe(sampleTranscriber);
  expect(description).toContain('http://127.0.0.1:8080');
});

test.each([
  ['SPEECH_URL', 'localhost:8080/inference'],
  ['SPEECH_URL', 'http://localhost:8080'],
  ['SPEECH_TIMEOUT_SECONDS', '0'],
  ['SPEECH_TIMEOUT_SECONDS', '301'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => selectDevTranscriber({ [name]: value })).toThrow(`${name} must be`);
});

test("each field of the stand-in's draft says that it is a sample", async () => {
  const sampleLines = [expect.stringContaining('sample')];

  expect(
    splitTranscript(await sampleTranscriber.transcribe(new File([], 'recording.wav'))),
  ).toEqual({
    finished: sampleLines,
    next: sampleLines,
    blockers: sampleLines,
  });
});
