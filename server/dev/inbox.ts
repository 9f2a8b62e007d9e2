import type { CodeSender } from '../src/ports.ts';

export interface SentMessage {
  channel: 'email' | 'sms';
  to: string;
  text: string;
  subject?: string;
}

/** Stands in for mail and SMS by keeping what it is given. */
export class Inbox implements CodeSender {
  readonly messages: SentMessage[] = [];

  constructor(private readonly onMessage?: (message: SentMessage) => void) {}

  sendEmail = (to: string, text: string, subject: string) =>
    this.keep({ channel: 'email', to, text, subject });
  sendSms = (to: string, text: string) => this.keep({ channel: 'sms', to, text });

  private keep(message: SentMessage): Promise<void> {
    this.messages.push(message);
    this.onMessage?.(message);
    return Promise.resolve();
  }
}
