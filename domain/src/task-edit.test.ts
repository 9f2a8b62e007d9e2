import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyTaskEdit, createTaskState } from './task-edit.ts';

const NEW_TASK = createTaskState(
  { title: 'Original', status: 'todo', due: null, priority: 'medium' },
  { editedAt: 100, deviceId: 'creator' },
);

const editTimesArbitrary = fc.uniqueArray(fc.integer({ min: 101, max: 9999 }), { minLength: 1 });

function applyEdits(edits) {
  return edits.reduce(
    (task, edit) => applyTaskEdit(task, { deviceId: null, baseVersion: 0, ...edit }),
    NEW_TASK,
  );
}

function createRename(editedAt, deviceId) {
  return { editedAt, deviceId, fields: { title: String(editedAt) } };
}

test('between devices, the latest edit wins in any arrival order', () => {
  fc.assert(
    fc.property(editTimesArbitrary, (editTimes) => {
      const task = applyEdits(editTimes.map((time) => createRename(time, `device-${time}`)));
      expect(task.title).toBe(String(Math.max(...editTimes)));
    }),
  );
});

test("one device's last edit wins, whatever latency did to its times", () => {
  fc.assert(
    fc.property(editTimesArbitrary, (editTimes) => {
      const task = applyEdits(editTimes.map((time) => createRename(time, 'phone')));
      expect(task.title).toBe(String(editTimes.at(-1)));
    }),
  );
});

test('an earlier edit still sets a field that no later edit has set', () => {
  const task = applyEdits([
    { editedAt: 300, fields: { title: 'Later' } },
    { editedAt: 200, fields: { title: 'Earlier', priority: 'high' } },
  ]);

  expect(task).toMatchObject({ title: 'Later', priority: 'high' });
});

test('an edit overrides a value that its device had received, even with an earlier time', () => {
  const task = applyEdits([{ editedAt: 50, baseVersion: 1, fields: { title: 'Renamed' } }]);

  expect(task.title).toBe('Renamed');
});

test('completedAt stays at the time of the move to done', () => {
  const task = applyEdits([
    { editedAt: 200, fields: { status: 'done' } },
    { editedAt: 300, fields: { status: 'done', title: 'Renamed' } },
  ]);

  expect(task.completedAt).toBe(200);
});

test('moving out of done clears completedAt', () => {
  const task = applyEdits([
    { editedAt: 200, fields: { status: 'done' } },
    { editedAt: 300, fields: { status: 'review' } },
  ]);

  expect(task.completedAt).toBeNull();
});
