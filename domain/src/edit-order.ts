import type { Instant } from './time.ts';

export interface EditStamp {
  /** Arrival minus `queuedMs`, which is later than the real edit by the request's latency. */
  editedAt: Instant;
  deviceId: string | null;
}

/**
 * Whether `incoming` was made after `stored`. A device sends its edits in order, so between two
 * of its own the arrival order decides: varying latency could reverse their `editedAt`.
 */
export function isLaterEdit(incoming: EditStamp, stored: EditStamp): boolean {
  const isSameDevice = incoming.deviceId !== null && incoming.deviceId === stored.deviceId;
  return isSameDevice || incoming.editedAt >= stored.editedAt;
}
