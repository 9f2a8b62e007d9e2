import { signedIn } from '../../http/implement.ts';
import { getHome } from './service.ts';

export const home = {
  get: signedIn.home.get.handler(({ context }) => getHome(context)),
};
