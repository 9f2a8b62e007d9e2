import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const listFocusItems = async (member) => (await member.api.home.get()).focus;

/** Creates a member who planned one item on Monday, and moves the clock to Tuesday 12 January. */
async function createMemberWithItem() {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-11T09:00:00Z');
  await member.postUpdate({ next: 'Write tests' });
  await server.setTime('2027-01-12T09:00:00Z');
  const [{ id }] = await listFocusItems(member);
  return { member, id };
}

test.each([
  ['2027-01-12', '2027-01-13'],
  ['2027-01-22', '2027-01-25'],
  ['2027-01-15', '2027-01-16'],
])('Next lines posted on %s become focus items for %s', async (date, forDate) => {
  const { member } = await server.createOrganisation(
    { member: {} },
    { workingSaturdays: ['2027-01-16'] },
  );
  await server.setTime(`${date}T09:00:00Z`);
  await member.postUpdate({ next: '1. Write tests\n2. Ship' });
  expect(await listFocusItems(member)).toMatchObject([
    { text: 'Write tests', forDate },
    { text: 'Ship', forDate },
  ]);
});

test('carrying closes the item and creates one copy', async () => {
  const { member, id } = await createMemberWithItem();
  await member.postUpdate({ focus: [{ id, state: 'carried' }] });
  expect(await listFocusItems(member)).toMatchObject([
    { id, state: 'carried' },
    { text: 'Write tests', state: 'open', forDate: '2027-01-13', timesCarried: 1 },
  ]);
});

test('the same text under Next does not duplicate a carried item', async () => {
  const { member, id } = await createMemberWithItem();
  await member.postUpdate({ next: '- write tests', focus: [{ id, state: 'carried' }] });
  expect((await listFocusItems(member)).map(({ state }) => state)).toEqual(['carried', 'open']);
});

test('an edit that changes Carry over to Done removes the copy', async () => {
  const { member, id } = await createMemberWithItem();
  const update = await member.postUpdate({ focus: [{ id, state: 'carried' }] });
  await member.api.updates.edit({
    id: update.id,
    finished: 'Tests',
    focus: [{ id, state: 'done' }],
  });
  expect(await listFocusItems(member)).toMatchObject([{ id, state: 'done' }]);
});

test('an unmarked item stays open on later days', async () => {
  const { member, id } = await createMemberWithItem();
  await member.postUpdate();
  await server.setTime('2027-01-20T09:00:00Z');
  expect(await listFocusItems(member)).toMatchObject([{ id, state: 'open' }]);
});

test('a ticked item stays on Home for the rest of the day', async () => {
  const { member, id } = await createMemberWithItem();
  await member.api.focus.tick({ id, state: 'done' });
  expect(await listFocusItems(member)).toMatchObject([{ id, state: 'done' }]);
});

test('a ticked item leaves Home on the next day', async () => {
  const { member, id } = await createMemberWithItem();
  await member.api.focus.tick({ id, state: 'done' });
  await server.setTime('2027-01-13T08:00:00Z');
  expect(await listFocusItems(member)).toEqual([]);
});

test("a mark on another user's item has no effect", async () => {
  const { other } = await server.createOrganisation({ other: {} });
  const { member, id } = await createMemberWithItem();
  await other.postUpdate({ focus: [{ id, state: 'done' }] });
  expect(await listFocusItems(member)).toMatchObject([{ id, state: 'open' }]);
});

test.each([
  ['a working Saturday', '2027-01-16', (api) => api.saturdays.add({ dates: ['2027-01-16'] })],
  ['a holiday', '2027-01-19', (api) => api.holidays.add({ date: '2027-01-18', name: 'Snow day' })],
])("%s added after Friday's post moves its items to %s", async (_label, forDate, editCalendar) => {
  const { admin } = await server.createOrganisation({ admin: { role: 'admin' } });
  await server.setTime('2027-01-15T09:00:00Z');
  await admin.postUpdate({ next: 'Write tests' });

  await editCalendar(admin.api);

  expect(await listFocusItems(admin)).toMatchObject([{ forDate }]);
});
