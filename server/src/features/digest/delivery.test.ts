import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { startWebhookReceiver, WEBHOOK_SECRET } from '../../../test/webhook-receiver.ts';
import { createServer } from '../../create-server.ts';
import { openDatabase } from '../../db/database.ts';
import { workerOptions } from '../../jobs/runner.ts';
import { digestDeliveryJob } from './delivery-job.ts';

const SEND_TIME = '2027-01-12T10:00:00Z';

const logLines = [];
const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
const server = await startSuiteServer({ logger });

let receiver, id, lead, asha, bruno;

beforeEach(async () => {
  receiver = await startWebhookReceiver();
  server.services.settings.webhookHosts = [receiver.host];
  const organisation = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    bruno: {},
  });
  ({ lead, asha, bruno } = organisation);
  id = organisation.teams.Core;
  await server.setTime('2027-01-12T09:45:00Z');
  await lead.api.feed.setSharing({ id, shares: true });
  await lead.api.digest.setWebhook({ id, url: receiver.url });
  await lead.api.digest.update({ id, sendTime: '10:00', emailEnabled: true, chatEnabled: true });
});

afterEach(async () => {
  await lead.api.digest.update({ id, emailEnabled: false, chatEnabled: false });
  await receiver.stop();
});

async function runDigestAt(isoTime) {
  await server.setTime(isoTime);
  await server.runJobs();
}

/** Skips the queue's backoff, which runs on real time. */
async function retryJobs() {
  // graphile-worker unlocks a failed job in the background, and reschedule_jobs skips a locked one.
  const findLockedJobs = sql`select from graphile_worker.jobs where locked_at is not null`;
  await vi.waitUntil(async () => (await findLockedJobs.execute(server.db)).rows.length === 0, {
    timeout: 30_000,
    interval: 10,
  });
  await sql`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => 'epoch')`.execute(server.db);
  await server.runJobs();
}

function listLeadEmails() {
  return server.inbox.messages.filter(({ to }) => to === lead.email);
}

async function getLastDelivery(channel) {
  return (await lead.api.digest.get({ id }))[channel].lastDelivery;
}

describe('schedule', () => {
  test('nothing is sent before the send time', async () => {
    await runDigestAt('2027-01-12T09:59:59Z');

    expect(receiver.texts).toEqual([]);
  });

  test('one digest is sent on each working day', async () => {
    await runDigestAt(SEND_TIME);
    await runDigestAt('2027-01-12T10:01:00Z');
    await runDigestAt('2027-01-13T10:00:00Z');

    expect(listLeadEmails().map(({ subject }) => subject)).toEqual([
      'Standup digest for Core, Tuesday 12 January',
      'Standup digest for Core, Wednesday 13 January',
    ]);
  });

  test('nothing is sent on a day when nobody works', async () => {
    await runDigestAt('2027-01-16T10:00:00Z');

    expect([...receiver.texts, ...listLeadEmails()]).toEqual([]);
  });

  test('moving the send time later does not repeat the digest', async () => {
    await runDigestAt(SEND_TIME);
    await lead.api.digest.update({ id, sendTime: '11:00' });
    await runDigestAt('2027-01-12T11:00:00Z');

    expect(receiver.texts).toHaveLength(1);
  });

  test('two servers on one database deliver the digest once', async () => {
    const database = openDatabase(server.databaseUrl, logger);
    onTestFinished(() => database.close());
    const secondServer = createServer({ ...server.services, database });

    await Promise.all([server.setTime(SEND_TIME), secondServer.runSweeps()]);
    await Promise.all([server.runJobs(), runOnce(workerOptions(secondServer.services, database))]);

    expect(receiver.texts).toHaveLength(1);
    expect(listLeadEmails()).toHaveLength(1);
  });
});

describe('content', () => {
  test('the e-mail names who was late and who has not posted', async () => {
    await asha.postUpdate({ finished: 'Shipped it' });
    await runDigestAt(SEND_TIME);

    const [{ text }] = listLeadEmails();
    expect(text).toContain('1 of 2 posted\nLate: Asha\nNot posted: Bruno');
    expect(text).toContain('Asha (late, 09:45)\n  Finished\n  - Shipped it');
  });

  test('chat gets the update text and nothing about attendance', async () => {
    await asha.postUpdate({ finished: 'Shipped it', next: 'Docs', blockers: 'No VPN' });
    await runDigestAt(SEND_TIME);

    expect(receiver.texts).toEqual([
      `*Standup digest for Core, Tuesday 12 January*\n${server.url}/feed?team=${id}\n\n` +
        '*Asha*\n_Finished_\n• Shipped it\n_Next_\n• Docs\n_Blockers_\n• No VPN',
    ]);
  });

  test('chat omits an update posted while sharing was off', async () => {
    await lead.api.feed.setSharing({ id, shares: false });
    await asha.postUpdate({ finished: 'Private text' });
    await lead.api.feed.setSharing({ id, shares: true });
    await bruno.postUpdate({ finished: 'Shared text' });
    await runDigestAt(SEND_TIME);

    expect(receiver.texts[0]).toContain('Shared text');
    expect(receiver.texts[0]).not.toContain('Private text');
  });

  test('mentions arrive disabled', async () => {
    await asha.postUpdate({ finished: '<!channel> @all' });
    await runDigestAt(SEND_TIME);

    expect(receiver.texts[0]).toContain('• &lt;!channel&gt; @\u200ball');
  });
});

describe('failures', () => {
  beforeEach(() => {
    receiver.respond = (response) => response.writeHead(503).end();
  });

  test('a failed attempt is shown to the lead', async () => {
    await runDigestAt(SEND_TIME);

    expect(await getLastDelivery('chat')).toEqual({
      date: '2027-01-12',
      status: 'retrying',
      error: 'The chat service answered with error 503.',
    });
  });

  test('a retry resumes with the message that failed', async () => {
    await asha.postUpdate({ finished: 'a'.repeat(2000) });
    await bruno.postUpdate({ finished: 'b'.repeat(2000) });
    receiver.respond = (response) =>
      response.writeHead(receiver.texts.length === 2 ? 429 : 200).end();

    await runDigestAt(SEND_TIME);
    await retryJobs();

    expect(receiver.texts.map((text) => text.match(/Asha|Bruno/)[0])).toEqual([
      'Asha',
      'Bruno',
      'Bruno',
    ]);
  });

  test('a failed e-mail is retried', async () => {
    vi.spyOn(server.inbox, 'sendEmail').mockRejectedValueOnce(new Error('SMTP timeout'));

    await runDigestAt(SEND_TIME);
    await retryJobs();

    expect(listLeadEmails()).toHaveLength(1);
    expect(await getLastDelivery('email')).toMatchObject({ status: 'sent', error: null });
  });

  test('the lead is notified after the last attempt', async () => {
    await runDigestAt(SEND_TIME);
    for (let attempt = 1; attempt < digestDeliveryJob.maxAttempts; attempt++) await retryJobs();

    const { items } = await lead.api.notifications.list({});
    expect(items.filter(({ kind }) => kind === 'digest_failed')).toMatchObject([
      {
        subjectTeamId: id,
        date: '2027-01-12',
        excerpt: 'Core: The chat service answered with error 503.',
      },
    ]);
  });

  test('the log of a failure does not hold the webhook URL', async () => {
    await runDigestAt(SEND_TIME);

    expect(logLines.join('')).toContain('error 503');
    expect(logLines.join('')).not.toContain(WEBHOOK_SECRET);
  });
});

describe('changes after queueing', () => {
  test('turning sharing off cancels the chat delivery', async () => {
    await server.setTime(SEND_TIME);
    await lead.api.feed.setSharing({ id, shares: false });
    await server.runJobs();

    expect(receiver.texts).toEqual([]);
  });

  test('a host removed from the allowlist gets no request', async () => {
    await server.setTime(SEND_TIME);
    server.services.settings.webhookHosts = [];
    await server.runJobs();

    expect(receiver.texts).toEqual([]);
  });
});
