import { randomUUID } from 'node:crypto';
import { type AccessRules, PRIVATE_WORD, SIGNED_IN } from '../fixture.ts';

async function createOwnerNote({ owner }) {
  const id = randomUUID();
  const { version } = await owner.api.notes.save({ id, body: PRIVATE_WORD, baseVersion: null });
  return { id, baseVersion: version, body: 'Changed' };
}

export const rules: AccessRules = {
  'notes.list': { allowed: SIGNED_IN, getInput: createOwnerNote },
  'notes.changes': { allowed: SIGNED_IN, getInput: createOwnerNote },
  'notes.get': { allowed: ['owner'], getInput: createOwnerNote },
  'notes.save': { allowed: ['owner'], getInput: createOwnerNote },
  'notes.delete': { allowed: ['owner'], getInput: createOwnerNote },
};
