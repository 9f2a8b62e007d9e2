import { signedIn } from '../../http/implement.ts';
import { acceptAllDeviceTimes, acceptDeviceTime, listDeviceTimes } from './device-time-service.ts';
import { getLock, setLock } from './lock-service.ts';
import { correctDay } from './service.ts';

export const corrections = {
  correctDay: signedIn.corrections.correctDay.handler(({ context, input }) =>
    correctDay(context, input),
  ),
  listDeviceTimes: signedIn.corrections.listDeviceTimes.handler(({ context }) =>
    listDeviceTimes(context),
  ),
  acceptDeviceTime: signedIn.corrections.acceptDeviceTime.handler(({ context, input }) =>
    acceptDeviceTime(context, input),
  ),
  acceptAllDeviceTimes: signedIn.corrections.acceptAllDeviceTimes.handler(({ context, input }) =>
    acceptAllDeviceTimes(context, input.receivedThrough),
  ),
  getLock: signedIn.corrections.getLock.handler(({ context }) => getLock(context)),
  setLock: signedIn.corrections.setLock.handler(({ context, input }) =>
    setLock(context, input.lockedThrough),
  ),
};
