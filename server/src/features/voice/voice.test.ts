import { readFileSync } from 'node:fs';
import { VOICE_DRAFT_PATH } from '@standup/contract/voice';
import { LIMITS } from '@standup/domain/limits';
import fc from 'fast-check';
import { pino } from 'pino';
import { beforeEach, expect, test, vi } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createSilentWav } from '../../../test/wav.ts';

const server = await startSuiteServer({ logger: pino({ level: 'silent' }) });
const { member } = await server.createOrganisation({ member: {} });
const { basicMember } = await server.createOrganisation({ basicMember: {} }, { plan: 'basic' });
const transcribe = vi.fn();

beforeEach(() => {
  transcribe
    .mockReset()
    .mockResolvedValue('Fixed the build. Next, write tests. Blocked by the VPN.');
  server.services.transcriber = { transcribe };
});

/** Half a second of a sine wave, encoded by FFmpeg. Like Chromium's, the WebM has no duration header. */
function readTone(extension) {
  return readFileSync(new URL(`../../../test/recordings/tone.${extension}`, import.meta.url));
}

async function uploadRecording(body, user = member) {
  const headers = { 'content-type': 'application/octet-stream' };
  const response = await user.fetch(VOICE_DRAFT_PATH, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

test('a recording becomes lines under the three fields', async () => {
  expect(await uploadRecording(createSilentWav(1))).toEqual({
    status: 200,
    finished: ['Fixed the build'],
    next: ['Write tests'],
    blockers: ['Blocked by the VPN'],
  });
});

test('a recording does not post an update', async () => {
  await uploadRecording(createSilentWav(1));

  expect((await member.api.home.get()).update).toBeNull();
});

test.each(['m4a', 'webm', 'ogg'])(
  '%s reaches the transcriber unchanged, with its extension',
  async (extension) => {
    await uploadRecording(readTone(extension));

    const [file] = transcribe.mock.lastCall;
    expect(file.name).toBe(`recording.${extension}`);
    expect(Buffer.from(await file.arrayBuffer())).toEqual(readTone(extension));
  },
);

test('a recording that was stopped at three minutes is accepted', async () => {
  expect(await uploadRecording(createSilentWav(180.2))).toMatchObject({ status: 200 });
});

test('a recording over three minutes is rejected before transcription', async () => {
  expect(await uploadRecording(createSilentWav(183))).toMatchObject({
    status: 400,
    message: 'A recording can be at most 3 minutes long',
  });
  expect(transcribe).not.toHaveBeenCalled();
});

test('a recording over 10 MB is rejected', async () => {
  expect(await uploadRecording(new Uint8Array(LIMITS.recordingBytes + 1))).toMatchObject({
    status: 413,
    message: 'This is over the limit of 10 MB',
  });
});

test.each([
  ['text', Buffer.from('not audio')],
  ['an empty body', Buffer.alloc(0)],
  ['a truncated m4a', readTone('m4a').subarray(0, 200)],
])('%s is rejected as an invalid recording', async (_label, body) => {
  expect(await uploadRecording(body)).toMatchObject({ status: 400, code: 'INVALID_RECORDING' });
});

test('a corrupted recording never causes a server error', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('m4a', 'webm', 'ogg'),
      fc.nat(),
      fc.nat(255),
      async (extension, offset, byte) => {
        const bytes = readTone(extension);
        bytes[offset % bytes.length] = byte;
        expect((await uploadRecording(bytes)).status).toBeOneOf([200, 400]);
      },
    ),
  );
});

test('a transcript without speech says that nothing was heard', async () => {
  transcribe.mockResolvedValue(' [BLANK_AUDIO]\n');

  expect(await uploadRecording(createSilentWav(1))).toMatchObject({
    status: 422,
    code: 'NO_SPEECH',
  });
});

test('a transcriber failure is a 503, which the app can retry', async () => {
  transcribe.mockRejectedValue(new Error('timeout'));

  expect(await uploadRecording(createSilentWav(1))).toMatchObject({
    status: 503,
    code: 'TRANSCRIPTION_FAILED',
  });
});

test('without a transcriber, the status says that voice is not configured', async () => {
  server.services.transcriber = null;

  expect(await member.api.voice.getStatus()).toEqual({ isConfigured: false });
});

test('without a transcriber, an upload is rejected', async () => {
  server.services.transcriber = null;

  expect(await uploadRecording(createSilentWav(1))).toMatchObject({
    status: 409,
    code: 'VOICE_NOT_CONFIGURED',
  });
});

test('the basic plan rejects an upload', async () => {
  expect(await uploadRecording(createSilentWav(1), basicMember)).toMatchObject({
    status: 403,
    code: 'NOT_IN_PLAN',
  });
});

test('the basic plan accepts text that was drafted by voice before a downgrade', async () => {
  const { id } = await basicMember.postUpdate({ viaVoice: true });

  expect(await basicMember.api.updates.get({ id })).toMatchObject({ viaVoice: true });
});
