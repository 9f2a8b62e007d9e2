import { setPassword } from '../../../src/features/sign-in/passwords.ts';
import { PASSWORD } from '../../test-user.ts';
import { type AccessRules, ANYONE, SIGNED_IN } from '../fixture.ts';

export const rules: AccessRules = {
  'signIn.password': {
    allowed: ANYONE,
    async getInput({ server, owner }) {
      await setPassword(server.createScope(), owner.id, PASSWORD);
      return { identifier: owner.email, password: PASSWORD };
    },
  },
  'sessions.signOut': { allowed: SIGNED_IN },
};
