import { randomUUID } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

async function createMember() {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-12T09:20:00Z');
  return member;
}

async function renderTasksWith(fields) {
  const member = await createMember();
  await member.api.tasks.create({ id: randomUUID(), title: 'Renew the certificate', ...fields });
  await renderAppAs(member, { path: 'tasks' });
  return screen.findByRole('button', { name: /^Renew the certificate, / });
}

test('Tasks adds a task from the keyboard', async () => {
  await renderAppAs(await createMember(), { path: 'tasks' });

  await fillField('Add a task', 'Write the report');
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing');

  expect(await screen.findByText('Write the report')).toBeOnTheScreen();
});

test('Tasks says that a task is overdue', async () => {
  await renderTasksWith({ due: '2027-01-11' });

  expect(screen.getByText('Overdue · Yesterday')).toBeOnTheScreen();
});

test('a tap advances a task', async () => {
  fireEvent.press(await renderTasksWith({}));

  expect(await screen.findByText('Moved to In progress')).toBeOnTheScreen();
});

test('a long press sets any status', async () => {
  fireEvent(await renderTasksWith({}), 'longPress');

  fireEvent.press((await screen.findAllByRole('radio', { name: 'Review' })).at(-1));

  expect(await screen.findByText('Moved to Review')).toBeOnTheScreen();
});

test('Notes shows "No notes" when there are none', async () => {
  await renderAppAs(await createMember(), { path: 'notes' });

  expect(await screen.findByText('No notes')).toBeOnTheScreen();
});

test('a new note reaches the server after typing stops', async () => {
  const member = await createMember();
  await renderAppAs(member, { path: 'notes' });

  await pressButton('New note');
  await fillField('Note text', 'Call the supplier\n');
  await screen.findByText('Saved');

  const { changes } = await member.api.notes.changes({});
  expect(changes[0].record.body).toBe('Call the supplier\n');
});

test('full device storage is reported, and the text stays in the editor', async () => {
  const { storage } = await renderAppAs(await createMember(), { path: 'notes' });
  await pressButton('New note');
  jest.spyOn(storage, 'set').mockRejectedValue(new Error('database or disk is full'));

  await fillField('Note text', 'Call the supplier');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Call the supplier');
});

test('a note over the limit names the limit', async () => {
  await renderAppAs(await createMember(), { path: 'notes' });
  await pressButton('New note');

  await fillField('Note text', 'x'.repeat(100_001));

  expect(await screen.findByText('Use at most 100,000 characters')).toBeOnTheScreen();
});
