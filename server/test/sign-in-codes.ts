// Imports no server code at run time, so that the native tests can load it in Jest's sandbox.
import { createHmac } from 'node:crypto';
import type { TestServer } from './test-server.ts';

const BASE32 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

export function listMessages(server: TestServer, address: string) {
  return server.inbox.messages.filter(({ to }) => to === address);
}

export function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)[0];
}

export function getLatestCode(server: TestServer, address: string): string {
  return extractCode(listMessages(server, address).at(-1).text);
}

export function getDifferentCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function decodeBase32(text: string): Buffer {
  const bits = [...text].map((letter) => BASE32.indexOf(letter).toString(2).padStart(5, '0'));
  const bytes = bits.join('').match(/.{8}/g);
  return Buffer.from(bytes.map((byte) => parseInt(byte, 2)));
}

/** Acts as the authenticator app: RFC 6238, independent of the library that the server uses. */
export function generateTotpCode(server: TestServer, key: string, stepOffset = 0): string {
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(server.clock.now() / 30_000) + stepOffset, 4);
  const digest = createHmac('sha1', decodeBase32(key)).update(counter).digest();
  const truncated = digest.readUInt32BE(digest[19] & 0xf) & 0x7fffffff;
  return String(truncated % 1_000_000).padStart(6, '0');
}

/** Confirms with the previous step's code, which leaves the current step's code unused. */
export async function enableTwoStep(server: TestServer, user) {
  const { api } = server.createClient(user.id);
  const { key } = await api.twoStep.start();
  const { recoveryCodes } = await api.twoStep.confirm({ code: generateTotpCode(server, key, -1) });
  return { key, recoveryCodes };
}
