import { signedInWithRawOutput } from '../../http/implement.ts';
import { getHome } from './service.ts';

export const home = {
  get: signedInWithRawOutput.home.get.handler(({ context }) => getHome(context)),
};
