import { expect, test } from 'vitest';
import { listLineSuggestions } from './line-suggestions.ts';

function getSuggestions(sources, fields = {}) {
  return listLineSuggestions(
    { finished: '', next: '', blockers: '', ...fields },
    { doneFocusTexts: [], tasks: [], lastPostedAt: '2027-01-11T09:00:00.000Z', ...sources },
  );
}

const OLD_TASK = { title: 'Old', status: 'done', completedAt: '2027-01-11T08:00:00.000Z' };
const NEW_TASK = { title: 'New', status: 'done', completedAt: '2027-01-11T15:00:00.000Z' };

test('Finished offers only the tasks completed since the last update', () => {
  expect(getSuggestions({ tasks: [OLD_TASK, NEW_TASK] }).finished).toEqual(['New']);
});

test('a first update offers every completed task', () => {
  expect(getSuggestions({ tasks: [OLD_TASK], lastPostedAt: null }).finished).toEqual(['Old']);
});

test('Next offers only the tasks in progress', () => {
  const tasks = ['todo', 'in_progress', 'review'].map((status) => ({
    title: status,
    status,
    completedAt: null,
  }));
  expect(getSuggestions({ tasks }).next).toEqual(['in_progress']);
});

test('a line that the field already has is not offered', () => {
  expect(getSuggestions({ tasks: [NEW_TASK] }, { finished: '- new.' }).finished).toEqual([]);
});

test('a focus item and a task with the same text are offered once', () => {
  expect(getSuggestions({ doneFocusTexts: ['new'], tasks: [NEW_TASK] }).finished).toEqual(['new']);
});
