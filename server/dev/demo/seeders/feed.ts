import { DAY } from '@standup/domain/time';
import { updateDigestSettings } from '../../../src/features/digest/settings-service.ts';
import { updateSharing } from '../../../src/features/feed/service.ts';
import { reachable } from '../../../src/refusal.ts';
import { DEMO_ACCOUNTS } from '../people.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

/** The demo lead's team shares its updates and has an e-mail digest. No webhook is set. */
export function listFeedEvents({ users, createdAt, firstStartAt }: DemoContext): DemoEvent[] {
  const actor = DEMO_ACCOUNTS.lead;
  const teamId = reachable(users[actor].teamId);
  return [
    {
      key: `sharing/${actor}`,
      actor,
      at: createdAt + 7 * DAY,
      run: (scope) => updateSharing(scope, teamId, true),
    },
    {
      key: `digest/${actor}`,
      actor,
      at: firstStartAt - DAY,
      run: (scope) =>
        updateDigestSettings(scope, teamId, { sendTime: '11:00', emailEnabled: true }),
    },
  ];
}
