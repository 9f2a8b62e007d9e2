import { useRef } from 'react';
import { useDevice } from '../device/device.ts';

/**
 * Wraps `sendWrite` so that a retry with the same input has the same write id. The server then
 * applies the write once, even if only its response was lost.
 */
export function useIdempotentWrite<Input, Result>(
  sendWrite: (input: Input, writeId: string) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const { newId } = useDevice();
  const lastAttempt = useRef<{ writeId: string; inputJson: string }>(null);

  return async (input) => {
    const inputJson = JSON.stringify(input);
    if (lastAttempt.current?.inputJson !== inputJson) {
      lastAttempt.current = { writeId: newId(), inputJson };
    }
    const result = await sendWrite(input, lastAttempt.current.writeId);
    lastAttempt.current = null;
    return result;
  };
}
