import { onTestFinished } from 'vitest';
import { startWebhookReceiver } from '../../webhook-receiver.ts';
import { type AccessRules, PRIVATE_WORD, SIGNED_IN } from '../fixture.ts';

function createLeadRule(fields = {}) {
  return { allowed: ['lead'], getInput: ({ teams }) => ({ id: teams.Core, ...fields }) };
}

export const rules: AccessRules = {
  'feed.get': createLeadRule(),
  'feed.setSharing': createLeadRule({ shares: true }),
  'nudges.list': createLeadRule(),
  'nudges.send': createLeadRule(),
  'search.updates': { allowed: SIGNED_IN, getInput: () => ({ q: PRIVATE_WORD }) },
  'search.authors': { allowed: SIGNED_IN },
  'digest.get': createLeadRule(),
  'digest.update': createLeadRule({ sendTime: '11:00' }),
  'digest.removeWebhook': createLeadRule(),
  'digest.sendTest': createLeadRule({ channel: 'email' }),
  'digest.setWebhook': {
    allowed: ['lead'],
    async getInput({ server, teams }) {
      const receiver = await startWebhookReceiver();
      onTestFinished(receiver.stop);
      server.services.settings.webhookHosts = [receiver.host];
      return { id: teams.Core, url: receiver.url };
    },
  },
};
