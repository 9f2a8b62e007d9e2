import type { CodeSender } from '../../src/ports.ts';
import type { MessagingSettings } from './settings.ts';
import { createSmsSender } from './sms-sender.ts';
import { createSmtpSender } from './smtp-sender.ts';

// A user waits for the result on the sign-in screen.
const SEND_TIMEOUT_MS = 10_000;

/** Returns a sender with a method for each channel that `env` configures. */
export function createCodeSender(env: MessagingSettings, timeoutMs = SEND_TIMEOUT_MS): CodeSender {
  const sender: CodeSender = {};
  if (env.SMTP_HOST && env.MAIL_FROM) {
    const { SMTP_USER: user, SMTP_PASSWORD: pass } = env;
    sender.sendEmail = createSmtpSender({
      host: env.SMTP_HOST,
      port: env.SMTP_PORT,
      security: env.SMTP_SECURITY,
      auth: user && pass ? { user, pass } : undefined,
      from: env.MAIL_FROM,
      timeoutMs,
    });
  }
  if (env.SMS_ACCOUNT_SID && env.SMS_AUTH_TOKEN && env.SMS_FROM) {
    sender.sendSms = createSmsSender({
      baseUrl: env.SMS_BASE_URL,
      accountSid: env.SMS_ACCOUNT_SID,
      authToken: env.SMS_AUTH_TOKEN,
      from: env.SMS_FROM,
      timeoutMs,
    });
  }
  return sender;
}
