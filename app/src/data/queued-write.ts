import type { RouterUtils } from '@orpc/tanstack-query';
import type { Api } from '@standup/contract';
import type { QueryClient } from '@tanstack/react-query';

export type Queries = RouterUtils<Api>;

export interface WriteContext {
  api: Api;
  queries: Queries;
  cache: QueryClient;
}

/** A kind of write that can wait on the device. */
export interface QueuedWrite<Input, Reply = unknown> {
  /** Stored with each waiting write, as is its input, so later releases must still understand both. */
  kind: string;
  /** Writes to one record are sent in order, and one that fails holds up only those behind it. */
  recordOf(input: Input): string;
  send(api: Api, input: Input & { writeId: string; queuedMs: number }): Promise<Reply>;
  /** Puts the result in the cache. The write is laid over cached data until this has finished. */
  confirm(context: WriteContext, input: Input, reply: Reply): Promise<void>;
  /** What the person wrote, to show them if the server refuses it. */
  textOf(input: Input): string;
}

export interface WaitingWrite<Input = unknown> {
  writeId: string;
  kind: string;
  record: string;
  input: Input;
  /** On the device's own clock. */
  queuedAt: number;
  position: number;
  /** A refusal waits for the person. A server error is also tried again by itself. */
  failure?: { refused: boolean; message: string };
}
