import { noInput } from './fields.ts';
import { done } from './replies.ts';
import { route } from './route.ts';

export const sessions = {
  signOut: route('POST', '/auth/sign-out', 'End this session').input(noInput).output(done),
};
