import { onTestFinished } from 'vitest';
import type { CodeSender } from '../src/ports.ts';
import type { TestServer } from './test-server.ts';

/** Replaces the inbox's methods until the test ends. An undefined method removes its channel. */
export function replaceSender({ inbox }: TestServer, methods: CodeSender) {
  const { sendEmail, sendSms } = inbox;
  const restoreSender = () => void Object.assign(inbox, { sendEmail, sendSms });
  Object.assign(inbox, methods);
  onTestFinished(restoreSender);
  return restoreSender;
}
