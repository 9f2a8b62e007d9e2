import { signedIn } from '../../http/implement.ts';
import { listGroupLeave, listOwnLeave } from './list-service.ts';
import { cancelLeave, enterLeave } from './service.ts';

export const leave = {
  enter: signedIn.leave.enter.handler(({ context, input }) => enterLeave(context, input)),
  cancel: signedIn.leave.cancel.handler(({ context, input }) => cancelLeave(context, input)),
  listOwn: signedIn.leave.listOwn.handler(({ context, input }) => listOwnLeave(context, input)),
  listTeam: signedIn.leave.listTeam.handler(({ context, input }) =>
    listGroupLeave(context, input.id, input),
  ),
  listOrganisation: signedIn.leave.listOrganisation.handler(({ context, input }) =>
    listGroupLeave(context, null, input),
  ),
};
