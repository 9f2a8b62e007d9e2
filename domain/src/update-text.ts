import type { Instant } from './time.ts';

export const UPDATE_FIELDS = ['finished', 'next', 'blockers'] as const;
export type UpdateField = (typeof UPDATE_FIELDS)[number];
export type UpdateText = Record<UpdateField, string>;

interface Written extends UpdateText {
  viaVoice: boolean;
  writtenAt: Instant;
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

function keeping<Update extends Revised>(update: Update, loser: UpdateText): Update {
  const isKept = [update, ...update.otherTexts].some((text) => isSameText(text, loser));
  return isKept ? update : { ...update, otherTexts: [...update.otherTexts, textOf(loser)] };
}

/** The text that was written last stands, whichever arrived last. */
export function afterEdit<Update extends Revised>(update: Update, edit: Written): Update {
  if (edit.writtenAt < update.writtenAt) return keeping(update, edit);
  const revision = update.revision + (isSameText(update, edit) ? 0 : 1);
  return { ...update, ...edit, viaVoice: update.viaVoice || edit.viaVoice, revision };
}

/** A second device never saw the first one's text, so the text that loses is kept. */
export function afterSecondPost<Update extends Revised>(
  update: Update,
  post: Written,
  { editable }: { editable: boolean },
): Update {
  return editable ? keeping(afterEdit(update, post), update) : keeping(update, post);
}
