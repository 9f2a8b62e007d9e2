import { signedIn } from '../../http/implement.ts';
import { listSaturdays, previewSaturdays, removeSaturdays, scheduleSaturdays } from './service.ts';

export const saturdays = {
  list: signedIn.saturdays.list.handler(({ context, input }) => listSaturdays(context, input)),
  preview: signedIn.saturdays.preview.handler(async ({ context, input }) => ({
    items: await previewSaturdays(context, input),
  })),
  add: signedIn.saturdays.add.handler(({ context, input }) => scheduleSaturdays(context, input)),
  remove: signedIn.saturdays.remove.handler(({ context, input }) =>
    removeSaturdays(context, input),
  ),
};
