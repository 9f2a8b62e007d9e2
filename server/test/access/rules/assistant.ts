import { randomUUID } from 'node:crypto';
import { type AccessRules, PRIVATE_WORD, SIGNED_IN } from '../fixture.ts';

export const rules: AccessRules = {
  'assistant.ask': {
    allowed: SIGNED_IN,
    getInput: () => ({ id: randomUUID(), text: 'What did Owner post today in Core?' }),
  },
  'assistant.list': {
    allowed: SIGNED_IN,
    async getInput({ owner }) {
      await owner.api.assistant.ask({ id: randomUUID(), text: PRIVATE_WORD });
    },
  },
  'assistant.clear': { allowed: SIGNED_IN },
};
