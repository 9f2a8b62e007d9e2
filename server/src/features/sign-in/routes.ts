import { anyone } from '../../http/implement.ts';
import { signInWithPassword } from './service.ts';

export const signIn = {
  password: anyone.signIn.password.handler(({ context, input }) =>
    signInWithPassword(context, input),
  ),
};
