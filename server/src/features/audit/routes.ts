import { signedIn } from '../../http/implement.ts';
import { listAuditEntries } from './service.ts';

export const audit = {
  list: signedIn.audit.list.handler(({ context, input }) => listAuditEntries(context, input)),
};
