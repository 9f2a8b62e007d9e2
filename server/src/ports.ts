import type { Instant } from '@standup/domain/time';

export interface Clock {
  now(): Instant;
}

/** A channel that is not set up has no method. A send that fails rejects. */
export interface CodeSender {
  sendEmail?: (to: string, text: string, subject: string) => Promise<void>;
  sendSms?: (to: string, text: string) => Promise<void>;
}

export interface Transcriber {
  transcribe(file: File): Promise<string>;
}
