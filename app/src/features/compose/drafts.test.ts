import { expect, test } from 'vitest';
import { EMPTY_WRITING, rebaseDraft } from './drafts.ts';

const postedText = { finished: 'Importer\nExporter', next: 'Docs', blockers: '' };
const draft = { ...EMPTY_WRITING, workDate: '2027-01-12', finished: 'Importer\nReview' };

test('a draft typed on the posted text replaces it', () => {
  expect(rebaseDraft({ ...draft, baseText: postedText }, postedText)).toMatchObject({
    finished: 'Importer\nReview',
    next: '',
  });
});

test('a draft typed before another device posted adds its lines to the posted text', () => {
  expect(rebaseDraft({ ...draft, baseText: EMPTY_WRITING }, postedText)).toMatchObject({
    finished: 'Importer\nExporter\nReview',
    next: 'Docs',
  });
});
