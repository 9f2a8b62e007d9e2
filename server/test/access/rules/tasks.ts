import { randomUUID } from 'node:crypto';
import { type AccessRules, PRIVATE_WORD, SIGNED_IN } from '../fixture.ts';

async function createOwnerTask({ owner }) {
  const { id } = await owner.api.tasks.create({ id: randomUUID(), title: PRIVATE_WORD });
  return { id };
}

export const rules: AccessRules = {
  'tasks.changes': { allowed: SIGNED_IN, getInput: createOwnerTask },
  'tasks.create': { allowed: SIGNED_IN, getInput: () => ({ id: randomUUID(), title: 'Mine' }) },
  'tasks.edit': { allowed: ['owner'], getInput: createOwnerTask },
  'tasks.delete': { allowed: ['owner'], getInput: createOwnerTask },
};
