import { randomUUID } from 'node:crypto';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures.ts';

async function openCompose(page) {
  await page.getByRole('button', { name: "Today's update" }).click();
}

async function submitUpdate(page, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}

/** Creates a member who posted on time on Monday 11 January: streak 1, 10 XP. */
async function createMemberWithStreak(server, updateFields = {}) {
  const organisation = await server.createOrganisation({ member: {}, lead: { role: 'lead' } });
  await server.setTime('2027-01-11T09:05:00Z');
  const update = await organisation.member.postUpdate(updateFields);
  return { ...organisation, update };
}

test('Acceptance check 1: On-time post', async ({ server, page, openAs }) => {
  const { member } = await createMemberWithStreak(server);
  await server.setTime('2027-01-12T09:20:00Z');
  await openAs(member);

  await openCompose(page);
  await submitUpdate(page, { Finished: 'Shipped the importer' });

  await expect(page.getByText('+10 XP')).toBeVisible();
  await expect(page.getByText('On time', { exact: true })).toBeVisible();
  await expect(page.getByText('20 XP', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Streak: 2 days' })).toBeVisible();
  expect((await member.api.home.get()).recentDays.at(-1).status).toBe('present');
});

test('Acceptance check 2: Late post', async ({ server, page, openAs }) => {
  const { member } = await createMemberWithStreak(server);
  await server.setTime('2027-01-12T09:45:00Z');
  await openAs(member);

  await openCompose(page);
  await submitUpdate(page, { Finished: 'Shipped the importer' });

  await expect(page.getByText('+3 XP')).toBeVisible();
  await expect(page.getByText('Late', { exact: true })).toBeVisible();
  await expect(page.getByText('13 XP', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Streak: 0 days' })).toBeVisible();
});

test('Acceptance check 3: Empty update', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-12T09:20:00Z');
  await openAs(member);

  await openCompose(page);
  await submitUpdate(page, { Blockers: 'No access to staging' });

  await expect(page.getByRole('alert')).toHaveText('Fill in Finished or Next');
  await expect(page.getByRole('textbox', { name: 'Finished' })).toBeFocused();
  expect((await member.api.home.get()).update).toBeNull();
});

test('Acceptance check 4: Carry over', async ({ server, page, openAs }) => {
  const { member } = await createMemberWithStreak(server, { next: 'Write the migration' });
  await server.setTime('2027-01-12T09:20:00Z');
  await openAs(member);

  await openCompose(page);
  await page.getByRole('checkbox', { name: 'Carry over' }).click();
  await submitUpdate(page, { Finished: 'Reviewed the schema' });
  await expect(page.getByText('On time', { exact: true })).toBeVisible();
  await server.setTime('2027-01-13T08:30:00Z');
  await page.reload();

  await expect(page.getByText('Wednesday 13 January')).toBeVisible();
  const focusItem = page.getByRole('group', { name: 'Focus' }).getByRole('checkbox');
  await expect(focusItem).toContainText('Write the migration');
  await expect(focusItem).toContainText('Carried over');
});

test('Acceptance check 5: Team board', async ({ server, page, openAs }) => {
  const { lead, asha, bruno } = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    bruno: {},
    carmen: {},
  });
  await server.setTime('2027-01-12T09:10:00Z');
  await asha.postUpdate();
  await server.setTime('2027-01-12T09:50:00Z');
  await bruno.postUpdate();
  await openAs(lead);

  await page.getByRole('button', { name: 'Team', exact: true }).click();

  await expect(page.getByRole('group', { name: 'On time' })).toContainText('Asha');
  await expect(page.getByRole('group', { name: 'Late' })).toContainText('Bruno');
  await expect(page.getByRole('group', { name: 'Not posted' })).toContainText('Carmen');
  await expect(page.getByText('2 of 3 posted')).toBeVisible();
});

test('Acceptance check 6: Mark read', async ({ server, page, openAs }) => {
  const { lead, update } = await createMemberWithStreak(server);
  await openAs(lead, '/team');

  await page.getByRole('button', { name: /Member/ }).click();
  await page.getByRole('button', { name: 'Mark read', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Mark read', exact: true })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Member/ })).toContainText('Read');
  const { readByLeadAt } = await lead.api.updates.get({ id: update.id });
  expect(readByLeadAt).toBe('2027-01-11T09:05:00.000Z');
});

test('Acceptance check 7: Resolve blocker', async ({ server, page, openAs }) => {
  const { lead } = await createMemberWithStreak(server, {
    blockers: 'No VPN access\nWaiting for review',
  });
  await openAs(lead, '/blockers');
  await expect(page.getByRole('heading', { name: '2 open blockers' })).toBeVisible();

  await page.getByRole('button', { name: 'Resolve: No VPN access' }).click();

  const blockerList = page.getByRole('group', { name: '1 open blocker' });
  await expect(blockerList).toContainText('Waiting for review');
  await expect(blockerList).not.toContainText('No VPN access');
});

test('a draft is restored after a reload', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await openAs(member, '/compose');
  await page.getByRole('textbox', { name: 'Next' }).fill('Half a thought');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Next' })).toHaveValue('Half a thought');
});

test('Ctrl+Enter posts the update', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-12T09:20:00Z');
  await openAs(member, '/compose');

  await page.getByRole('textbox', { name: 'Finished' }).fill('Shipped the importer');
  await page.keyboard.press('Control+Enter');

  await expect(page.getByText('On time', { exact: true })).toBeVisible();
});

test('an edit after the deadline keeps the update on time', async ({ server, page, openAs }) => {
  const { member, update } = await createMemberWithStreak(server);
  await server.setTime('2027-01-11T15:00:00Z');
  await openAs(member, `/updates/${update.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Finished' }).fill('Corrected text');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('group', { name: 'Finished' })).toContainText('Corrected text');
  await expect(page.getByText('On time').filter({ visible: true })).toBeVisible();
});

test('polling finds a new comment, and its notification opens the update', async ({
  server,
  page,
  openAs,
}) => {
  const { member, lead, update } = await createMemberWithStreak(server);
  await page.clock.install();
  await openAs(member, '/notifications');
  await expect(page.getByText('Time to post your update')).toBeVisible();

  await lead.api.comments.add({ id: randomUUID(), updateId: update.id, body: 'Nice work' });
  await page.clock.fastForward(15_000);
  await page.getByRole('button', { name: /Lead commented on your update/ }).click();

  await expect(page.getByRole('group', { name: 'Comments' })).toContainText('Nice work');
});

test('folding a tablet keeps the open update and a typed comment', async ({
  server,
  page,
  openAs,
}) => {
  const { lead } = await createMemberWithStreak(server);
  await page.setViewportSize(TABLET_VIEWPORT);
  await openAs(lead, '/team');
  await page.getByRole('button', { name: /Member/ }).click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Half a comment');
  await expect(page.getByRole('group', { name: 'On time' })).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole('group', { name: 'On time' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('Half a comment');
});

test('reading a comment in the update clears its notification', async ({
  server,
  page,
  openAs,
}) => {
  const { member, lead, update } = await createMemberWithStreak(server);
  await member.api.notifications.markRead({});
  await lead.api.comments.add({ id: randomUUID(), updateId: update.id, body: 'Nice work' });

  await openAs(member, `/updates/${update.id}`);

  await expect(page.getByText('Nice work')).toBeVisible();
  await expect.poll(async () => (await member.api.home.get()).unreadNotifications).toBe(0);
});
