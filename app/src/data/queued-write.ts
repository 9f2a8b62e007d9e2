import type { RouterUtils } from '@orpc/tanstack-query';
import type { Api } from '@standup/contract';
import type { Note } from '@standup/contract/notes';
import type { Task } from '@standup/contract/tasks';
import type { QueryClient } from '@tanstack/react-query';
import type { Replica } from './replica.ts';

export type Queries = RouterUtils<Api>;

export interface Replicas {
  tasks: Replica<Task>;
  notes: Replica<Note>;
}

export interface WriteContext {
  api: Api;
  queries: Queries;
  cache: QueryClient;
  replicas: Replicas;
}

/** The fields that the outbox adds to every request. */
export interface WriteMetadata {
  writeId: string;
  deviceId: string;
  queuedMs: number;
}

/** A kind of write that can be queued on the device. */
export interface QueuedWrite<Input, Reply = unknown> {
  /** Stored with each queued write, as is its input, so later releases must still understand both. */
  kind: string;
  /** Delays sending until this long after the write is queued, or until `Outbox.flush`. */
  debounceMs?: number;
  /** Writes to one record are sent in order, and one that fails blocks only those behind it. */
  recordOf(input: Input): string;
  /** Whether `input` makes `previous`, the record's last queued write, unnecessary. */
  canReplace?(input: Input, previous: Input): boolean;
  send(api: Api, input: Input & WriteMetadata): Promise<Reply>;
  /** Puts the result in the cache. The write is applied on top of cached data until this resolves. */
  confirm(context: WriteContext, input: Input, reply: Reply): Promise<void>;
  /** What the user wrote, which is displayed if the server rejects it. */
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
  /** A rejected write waits for the user. Any other failure is also retried automatically. */
  failure?: { refused: boolean; message: string };
  /** Failed attempts while the server was reachable. */
  failureCount?: number;
}

export function isWriteOf<Input>(
  { kind }: QueuedWrite<Input>,
  write: WaitingWrite,
): write is WaitingWrite<Input> {
  return write.kind === kind;
}
