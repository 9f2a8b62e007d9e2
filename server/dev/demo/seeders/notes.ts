import { randomUUID } from 'node:crypto';
import { HOUR } from '@standup/domain/time';
import { saveNote } from '../../../src/features/notes/service.ts';
import type { DemoUserKey } from '../people.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

const NOTES_BY_USER: Partial<Record<DemoUserKey, string[]>> = {
  maya: [
    'Photo upload retries\n\nUploads fail when the app goes to the background mid-request.\n\n- Queue them on disk before sending\n- Back off: 1 s, 2 s, 4 s, up to a minute\n- Ask Kenji whether the endpoint is safe to repeat',
    'One-to-one with Daniel\n\n- Conference budget for the autumn\n- I would like to lead the tablet layout\n- Pairing with Tom is going well',
    'Release checklist\n\n1. Bump the version\n2. Run the smoke tests on both platforms\n3. Update the store screenshots\n4. Roll out to 10% and watch the crash rate',
    'To read\n\nThe list virtualisation talk that Leila shared, and the accessibility audit from last spring.',
  ],
  daniel: [
    'Retrospective topics\n\n- Reviews wait too long on Fridays\n- Staging was down twice\n- The release went out on time: say thanks',
    'Hiring\n\nTwo backend candidates in the final round. Decide by the end of the week.',
  ],
  grace: [
    'Month end\n\n1. Chase open corrections\n2. Lock attendance\n3. Export the timesheets for payroll',
    'New starter checklist\n\nAccount, team, shift, laptop, and a buddy for the first fortnight.',
  ],
  ben: [
    'Bakery call\n\nThey prefer the warmer palette. Opening hours should be on the first screen.',
    'Typeface ideas\n\nA rounded serif for headings, and something plain for the menu.',
  ],
};

export function listNoteEvents({ users, firstStartAt }: DemoContext): DemoEvent[] {
  const newNote = { baseVersion: null, branchId: null, queuedMs: 0 };
  return Object.values(users).flatMap(({ key: actor }) =>
    (NOTES_BY_USER[actor] ?? []).map((body, index): DemoEvent => ({
      key: `note/${actor}/${index}`,
      actor,
      at: firstStartAt - (2 + index * 50) * HOUR,
      run: (scope) => saveNote(scope, { ...newNote, id: randomUUID(), body }),
    })),
  );
}
