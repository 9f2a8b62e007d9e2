import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createOpenAiTranscriber } from './openai-transcriber.ts';

const RECORDING = new File(['audio bytes'], 'recording.m4a', { type: 'audio/mp4' });

/** Starts a loopback endpoint that records each request and then calls `sendResponse`. */
async function startEndpoint(sendResponse, options = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    // A client that times out aborts its upload.
    const body = await buffer(request).catch(() => null);
    requests.push({ url, headers, body });
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const transcriber = createOpenAiTranscriber({
    url: `http://127.0.0.1:${server.address().port}/v1/audio/transcriptions`,
    model: 'test-model',
    timeoutMs: 60_000,
    ...options,
  });
  return { requests, transcribeRecording: () => transcriber.transcribe(RECORDING) };
}

function sendTranscript(response) {
  response.end(JSON.stringify({ text: 'Fixed the café page.' }));
}

test('returns the text of the response', async () => {
  const { transcribeRecording } = await startEndpoint(sendTranscript);

  expect(await transcribeRecording()).toBe('Fixed the café page.');
});

test('posts the file, model and response format as a multipart form', async () => {
  const { requests, transcribeRecording } = await startEndpoint(sendTranscript);

  await transcribeRecording();

  const [{ url, headers, body }] = requests;
  const { file, ...fields } = Object.fromEntries(await new Response(body, { headers }).formData());
  expect({ url, ...fields, fileName: file.name, content: await file.text() }).toEqual({
    url: '/v1/audio/transcriptions',
    model: 'test-model',
    response_format: 'json',
    fileName: 'recording.m4a',
    content: 'audio bytes',
  });
});

test.each([
  ['test-key', 'Bearer test-key'],
  [undefined, undefined],
])('with the API key %s, the Authorization header is %s', async (apiKey, expectedHeader) => {
  const { requests, transcribeRecording } = await startEndpoint(sendTranscript, { apiKey });

  await transcribeRecording();

  expect(requests[0].headers.authorization).toBe(expectedHeader);
});

test.each([
  [403, '{"detail":"private words"}'],
  [500, '{"text":"private words"}'],
  [200, '{"error":"private words"}'],
  [200, '{"text":"private words","error":"failed"}'],
  [200, '<html>private words</html>'],
])('rejects status %i with the body %s, without quoting it', async (status, body) => {
  const { transcribeRecording } = await startEndpoint((response) =>
    response.writeHead(status).end(body),
  );

  const error = await transcribeRecording().catch((reason) => reason);

  expect(error.message).toContain(`status ${status}`);
  expect(error.message).not.toContain('private words');
});

test('does not follow a redirect', async () => {
  const { transcribeRecording } = await startEndpoint((response) =>
    response.writeHead(307, { location: '/other' }).end(),
  );

  await expect(transcribeRecording()).rejects.toThrow('status 307');
});

test('reports a dropped connection', async () => {
  const { transcribeRecording } = await startEndpoint((response) => response.destroy());

  await expect(transcribeRecording()).rejects.toThrow('Request to the speech endpoint failed');
});

test.each([
  ['before the headers', () => undefined],
  ['in the body', (response) => response.write('{"text":')],
])('times out when the endpoint hangs %s', async (_label, sendResponse) => {
  const { transcribeRecording } = await startEndpoint(sendResponse, { timeoutMs: 200 });

  await expect(transcribeRecording()).rejects.toThrow('timeout after 200 ms');
});
