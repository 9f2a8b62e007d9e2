import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const listNotifications = async (user) => (await user.api.notifications.list({})).items;

/** The clock stays before the shift's start, so that no reminder is in the lists. */
async function createCommentedUpdate() {
  const { member, lead } = await server.createOrganisation({ member: {}, lead: { role: 'lead' } });
  await server.setTime('2027-01-11T08:00:00Z');
  const { id: updateId } = await member.postUpdate();
  const comment = { id: randomUUID(), updateId, body: 'Nice work' };
  await lead.api.comments.add(comment);
  return { member, lead, updateId, comment };
}

test("a comment notifies the update's author", async () => {
  const { member, updateId } = await createCommentedUpdate();
  expect(await listNotifications(member)).toMatchObject([
    { kind: 'comment', updateId, excerpt: 'Nice work', read: false },
  ]);
});

test('a comment does not notify its writer', async () => {
  const { lead } = await createCommentedUpdate();
  expect(await listNotifications(lead)).toEqual([]);
});

test('a reply notifies earlier commenters', async () => {
  const { member, lead, updateId } = await createCommentedUpdate();
  await member.api.comments.add({ id: randomUUID(), updateId, body: 'Thanks' });
  expect(await listNotifications(lead)).toMatchObject([{ excerpt: 'Thanks' }]);
});

test('a repeated request stores one comment', async () => {
  const { lead, updateId, comment } = await createCommentedUpdate();
  await lead.api.comments.add(comment);
  expect((await lead.api.updates.get({ id: updateId })).comments).toHaveLength(1);
});

test("marking a notification read clears Home's unread count", async () => {
  const { member } = await createCommentedUpdate();
  expect((await member.api.home.get()).unreadNotifications).toBe(1);
  const [{ id }] = await listNotifications(member);
  await member.api.notifications.markRead({ id });
  expect((await member.api.home.get()).unreadNotifications).toBe(0);
});

test("marking an update's comments read changes only the caller's notifications", async () => {
  const { member, lead, updateId } = await createCommentedUpdate();
  await member.api.comments.add({ id: randomUUID(), updateId, body: 'Thanks' });

  await member.api.notifications.markCommentsRead({ id: updateId });

  expect(await listNotifications(member)).toMatchObject([{ read: true }]);
  expect(await listNotifications(lead)).toMatchObject([{ read: false }]);
});
