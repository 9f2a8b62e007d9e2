import { setPassword } from '../../../src/features/sign-in/passwords.ts';
import { PASSWORD } from '../../test-server.ts';
import { type AccessRules, ANYONE, SIGNED_IN } from '../world.ts';

export const rules: AccessRules = {
  'signIn.password': {
    allowed: ANYONE,
    async input({ server, owner }) {
      await setPassword(server.scope(), owner.id, PASSWORD);
      return { identifier: owner.email, password: PASSWORD };
    },
  },
  'sessions.signOut': { allowed: SIGNED_IN },
};
