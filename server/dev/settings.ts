import type { Settings } from '../src/services.ts';

export const devSettings = (publicUrl: string): Settings => ({
  publicUrl,
  secret: 'for development only, and known to everybody',
  trustedProxies: [],
  webhookHosts: process.env.WEBHOOK_HOSTS?.split(',').map((host) => host.trim()) ?? [
    'hooks.slack.com',
  ],
  smsCodeText: null,
});
