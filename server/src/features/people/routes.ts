import { signedIn } from '../../http/implement.ts';
import { listPeople } from './directory-service.ts';

export const people = {
  list: signedIn.people.list.handler(({ context, input }) => listPeople(context, input)),
};
