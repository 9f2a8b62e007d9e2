import { isLaterEdit } from './edit-order.ts';
import type { Instant } from './time.ts';

export const UPDATE_FIELDS = ['finished', 'next', 'blockers'] as const;
export type UpdateField = (typeof UPDATE_FIELDS)[number];
export type UpdateText = Record<UpdateField, string>;

interface Written extends UpdateText {
  viaVoice: boolean;
  writtenAt: Instant;
  deviceId: string | null;
}

interface Revised extends Written {
  revision: number;
  /** Text that lost to another device's, which the author can still read. */
  otherTexts: UpdateText[];
}

export const textOf = ({ finished, next, blockers }: UpdateText): UpdateText => ({
  finished,
  next,
  blockers,
});

export const isSameText = (first: UpdateText, second: UpdateText) =>
  UPDATE_FIELDS.every((field) => first[field] === second[field]);

function addOtherText<Update extends Revised>(update: Update, otherText: UpdateText): Update {
  const isStored = [update, ...update.otherTexts].some((text) => isSameText(text, otherText));
  return isStored ? update : { ...update, otherTexts: [...update.otherTexts, textOf(otherText)] };
}

/** Applies `edit` if it was written after the stored text, and otherwise adds it to `otherTexts`. */
export function applyEdit<Update extends Revised>(update: Update, edit: Written): Update {
  const incoming = { editedAt: edit.writtenAt, deviceId: edit.deviceId };
  const stored = { editedAt: update.writtenAt, deviceId: update.deviceId };
  if (!isLaterEdit(incoming, stored)) return addOtherText(update, edit);
  const revision = update.revision + (isSameText(update, edit) ? 0 : 1);
  return {
    ...update,
    ...edit,
    writtenAt: Math.max(update.writtenAt, edit.writtenAt),
    viaVoice: update.viaVoice || edit.viaVoice,
    revision,
  };
}

/** Like `applyEdit`, but also keeps the replaced text, which the second device never loaded. */
export function applySecondPost<Update extends Revised>(
  update: Update,
  post: Written,
  { editable }: { editable: boolean },
): Update {
  return editable ? addOtherText(applyEdit(update, post), update) : addOtherText(update, post);
}
