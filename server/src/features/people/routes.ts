import { signedIn } from '../../http/implement.ts';
import { invitePerson, movePeople, updatePerson } from './admin-service.ts';
import { getPerson, listPeople } from './directory-service.ts';
import { deactivatePerson, reactivatePerson } from './employment-service.ts';

export const people = {
  list: signedIn.people.list.handler(({ context, input }) => listPeople(context, input)),
  get: signedIn.people.get.handler(({ context, input }) => getPerson(context, input.id)),
  invite: signedIn.people.invite.handler(({ context, input }) => invitePerson(context, input)),
  update: signedIn.people.update.handler(({ context, input: { id, ...fields } }) =>
    updatePerson(context, id, fields),
  ),
  move: signedIn.people.move.handler(({ context, input }) => movePeople(context, input)),
  deactivate: signedIn.people.deactivate.handler(({ context, input }) =>
    deactivatePerson(context, input.id, input.lastDay),
  ),
  reactivate: signedIn.people.reactivate.handler(({ context, input }) =>
    reactivatePerson(context, input.id),
  ),
};
