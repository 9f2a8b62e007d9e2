import { signedIn } from '../../http/implement.ts';
import { setShiftsAsAdmin } from './admin-service.ts';

export const shifts = {
  set: signedIn.shifts.set.handler(({ context, input }) =>
    setShiftsAsAdmin(context, input.target, input.shifts),
  ),
};
