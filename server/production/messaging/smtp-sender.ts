import { createTransport } from 'nodemailer';

export interface SmtpOptions {
  host: string;
  port: number | undefined;
  security: 'starttls' | 'tls' | 'none';
  auth: { user: string; pass: string } | undefined;
  from: string;
  timeoutMs: number;
}

const DEFAULT_PORTS = { starttls: 587, tls: 465, none: 25 };

export function createSmtpSender({ host, port, security, auth, from, timeoutMs }: SmtpOptions) {
  const transport = createTransport({
    host,
    port: port ?? DEFAULT_PORTS[security],
    auth,
    secure: security === 'tls',
    // Without this, nodemailer continues unencrypted when the server offers no STARTTLS.
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
  });

  return async function sendEmail(to: string, text: string, subject: string): Promise<void> {
    await transport.sendMail({
      from,
      // An address object is one recipient. A string would be split at commas.
      to: { name: '', address: to },
      subject,
      text,
      headers: { 'Auto-Submitted': 'auto-generated' },
      signal: AbortSignal.timeout(timeoutMs),
    });
  };
}
