import * as v from 'valibot';
import { byId, id, requiredText, wallTime } from './fields.ts';
import { date, done, localTime } from './replies.ts';
import { route } from './route.ts';

const MAX_WEBHOOK_URL_LENGTH = 2000;

const channel = v.picklist(['email', 'chat']);
export type DigestChannel = v.InferOutput<typeof channel>;

const delivery = v.object({
  date,
  status: v.picklist(['queued', 'retrying', 'sent', 'failed']),
  error: v.nullable(v.string()),
});
export type DigestDelivery = v.InferOutput<typeof delivery>;

const channelState = { enabled: v.boolean(), lastDelivery: v.nullable(delivery) };

const digestSettings = v.object({
  sendTime: localTime,
  /** The lead's time zone, in which `sendTime` applies. */
  timezone: v.string(),
  email: v.object({
    ...channelState,
    /** Null when the lead has no e-mail address or the server sends no e-mail. */
    recipient: v.nullable(v.string()),
  }),
  chat: v.object({
    ...channelState,
    /** The only part of the webhook URL that is ever returned. */
    webhookHost: v.nullable(v.string()),
    allowedHosts: v.array(v.string()),
  }),
});
export type DigestSettings = v.InferOutput<typeof digestSettings>;

const digestChanges = v.object({
  id,
  sendTime: v.optional(wallTime),
  emailEnabled: v.optional(v.boolean()),
  chatEnabled: v.optional(v.boolean()),
});
export type DigestChanges = Omit<v.InferOutput<typeof digestChanges>, 'id'>;

export const webhookForm = v.object({
  url: v.pipe(
    requiredText(MAX_WEBHOOK_URL_LENGTH, 'Paste the webhook address'),
    v.regex(/^https?:\/\/\S+$/i, 'Paste the whole address, starting with https://'),
  ),
});

export const digest = {
  get: route('GET', '/api/teams/{id}/digest', "A team's digest settings and last deliveries")
    .input(byId)
    .output(digestSettings),
  update: route('PATCH', '/api/teams/{id}/digest', "Change the digest's time or channels")
    .input(digestChanges)
    .output(done),
  setWebhook: route('PUT', '/api/teams/{id}/digest/webhook', 'Set the chat webhook URL')
    .input(v.object({ id, ...webhookForm.entries }))
    .output(done),
  removeWebhook: route('DELETE', '/api/teams/{id}/digest/webhook', 'Remove the chat webhook URL')
    .input(byId)
    .output(done),
  sendTest: route('POST', '/api/teams/{id}/digest/test', 'Send a test message on one channel')
    .input(v.object({ id, channel }))
    .output(done),
};
