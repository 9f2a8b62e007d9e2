import { type Channel, channel, type CodeRequest } from '@standup/contract/sign-in';
import { useState } from 'react';
import * as v from 'valibot';
import { useSignInErrorMessage } from './use-sign-in.ts';

const errorWithOtherChannel = v.object({ data: v.object({ otherChannel: channel }) });

export type CodeRequestState = ReturnType<typeof useCodeRequest>;

/** Tracks the latest successful code request. A failed send keeps it, because its code still works. */
export function useCodeRequest(sendRequest: (channel?: Channel) => Promise<CodeRequest>) {
  const getErrorMessage = useSignInErrorMessage();
  const [requests, setRequests] = useState<CodeRequest[]>([]);
  const [error, setError] = useState<unknown>();
  const [isSending, setIsSending] = useState(false);
  const request = requests.at(-1);
  const fallbackChannel = v.is(errorWithOtherChannel, error) ? error.data.otherChannel : null;

  async function sendCode(selectedChannel?: Channel) {
    setError(undefined);
    setIsSending(true);
    try {
      setRequests([...requests, await sendRequest(selectedChannel)]);
    } catch (sendError) {
      setError(sendError);
    } finally {
      setIsSending(false);
    }
  }

  function resetRequest() {
    setRequests([]);
    setError(undefined);
  }

  return {
    request,
    isResent: requests.length > 1,
    isSending,
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    otherChannel: request ? request.otherChannel : fallbackChannel,
    sendCode,
    resetRequest,
  };
}
