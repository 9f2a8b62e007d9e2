import type { SentMessage } from './inbox.ts';

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const article = ({ channel, to, text, subject }: SentMessage) => `
  <article>
    <small>${channel === 'sms' ? 'SMS' : 'E-mail'} to ${escaped(to)}</small>
    ${subject ? `<h2>${escaped(subject)}</h2>` : ''}
    <pre>${escaped(text)}</pre>
  </article>`;

export const inboxPage = (messages: SentMessage[]) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>Sent messages</title>
  <style>
    :root { color-scheme: light dark; font: 16px/1.5 system-ui; }
    body { max-width: 680px; margin: 32px auto; padding: 0 16px; }
    article { border-top: 1px solid #8884; padding: 16px 0; }
    h2, pre { margin: 4px 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
    h2 { font-weight: 600; }
  </style>
  <h1>Sent messages</h1>
  <p>What would have gone out by e-mail or SMS, newest first. Reload to see new ones.</p>
  ${messages.toReversed().map(article).join('')}
</html>`;
