import { randomUUID } from 'node:crypto';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.ts';

/** Creates a member who posted on Friday 15 January. */
async function createMemberWithUpdate(server) {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-15T09:05:00Z');
  const update = await member.postUpdate({ next: 'Write the migration' });
  return { member, update };
}

test('suggested lines fill an update without typing', async ({ server, page, openAs }) => {
  const { member } = await createMemberWithUpdate(server);
  await server.setTime('2027-01-18T09:05:00Z');
  await member.api.tasks.create({ id: randomUUID(), title: 'Review the PR', status: 'done' });
  await member.api.tasks.create({ id: randomUUID(), title: 'Load test', status: 'in_progress' });
  await openAs(member, '/compose');

  await page.getByRole('checkbox', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Add to Finished: Write the migration' }).click();
  await page.getByRole('button', { name: 'Add to Finished: Review the PR' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Add to Next: Load test' }).click();

  await expect(page.getByRole('textbox', { name: 'Finished' })).toHaveValue(
    'Write the migration\nReview the PR',
  );
  await expect(page.getByRole('textbox', { name: 'Next' })).toHaveValue('Load test');
});

test('a draft started on Friday is still unposted on Monday', async ({ server, page, openAs }) => {
  const { member, update } = await createMemberWithUpdate(server);
  await openAs(member, `/updates/${update.id}`);
  await page.getByRole('button', { name: 'Draft your next update' }).click();
  await expect(page.getByRole('dialog')).toContainText('Monday 18 January');
  await page.getByRole('textbox', { name: 'Finished' }).fill('Friday afternoon work');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.getByRole('button', { name: 'Keep draft' }).click();

  await server.setTime('2027-01-18T09:05:00Z');
  await page.goto('/compose');

  await expect(page.getByRole('textbox', { name: 'Finished' })).toHaveValue(
    'Friday afternoon work',
  );
  expect((await member.api.home.get()).update).toBeNull();
});

test("a draft does not hide another device's post", async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-15T09:05:00Z');
  await openAs(member, '/compose');
  await page.getByRole('textbox', { name: 'Finished' }).fill('Typed on the laptop');
  await expect(page.getByText('Draft saved')).toBeVisible();
  const update = await member.postUpdate({ finished: 'Posted from the phone' });

  await page.goto(`/updates/${update.id}`);
  await expect(page.getByRole('button', { name: 'Draft your next update' })).toBeVisible();
  await page.getByRole('button', { name: 'Edit' }).click();

  await expect(page.getByRole('textbox', { name: 'Finished' })).toHaveValue(
    'Posted from the phone\nTyped on the laptop',
  );
});

test.describe('at midnight', () => {
  async function passMidnight(server, page) {
    await server.setTime('2027-01-18T00:01:00Z');
    await page.clock.fastForward('11:00');
    await expect(page.getByRole('dialog')).toContainText('Monday 18 January');
  }

  let member;
  test.beforeEach(async ({ server, page }) => {
    ({ member } = await server.createOrganisation({ member: {} }));
    await server.setTime('2027-01-17T23:50:00Z');
    await page.clock.install();
  });

  test('typing continues at the cursor', async ({ server, page, openAs }) => {
    await openAs(member, '/compose');
    await page.getByRole('textbox', { name: 'Finished' }).fill('Typed on Sunday');
    await expect(page.getByText('Draft saved')).toBeVisible();

    await passMidnight(server, page);
    await page.keyboard.type(' night');

    await expect(page.getByRole('textbox', { name: 'Finished' })).toHaveValue(
      'Typed on Sunday night',
    );
  });

  test('an untouched edit gives way to an empty form', async ({ server, page, openAs }) => {
    await member.postUpdate({ finished: 'Posted on Sunday' });
    await openAs(member, '/compose');
    const finishedField = page.getByRole('textbox', { name: 'Finished' });
    await expect(finishedField).toHaveValue('Posted on Sunday');

    await passMidnight(server, page);

    await expect(finishedField).toHaveValue('');
  });

  test("an open edit becomes the new date's update", async ({ server, page, openAs }) => {
    await member.postUpdate({ finished: 'Posted on Sunday' });
    await openAs(member, '/compose');
    await page.getByRole('textbox', { name: 'Finished' }).fill('Edited at midnight');
    await expect(page.getByText('Draft saved')).toBeVisible();

    await passMidnight(server, page);
    await expect(page.getByText('Sunday 17 January has ended')).toBeVisible();
    await page.getByRole('button', { name: 'Post', exact: true }).click();

    await expect
      .poll(() => member.api.home.get())
      .toMatchObject({ workDate: '2027-01-18', update: { finished: 'Edited at midnight' } });
  });
});

test('an open focus item typed again under Next is carried over', async ({
  server,
  page,
  openAs,
}) => {
  const { member } = await createMemberWithUpdate(server);
  await server.setTime('2027-01-18T09:05:00Z');
  await openAs(member, '/compose');

  await page.getByRole('textbox', { name: 'Next' }).fill('Write the migration');
  await expect(page.getByRole('checkbox', { name: 'Carry over' })).toBeChecked();
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect
    .poll(async () => (await member.api.home.get()).focus)
    .toMatchObject([{ state: 'carried' }, { state: 'open', timesCarried: 1 }]);
});

for (const path of ['/notifications', '/team']) {
  test(`a post that started at ${path} returns to Home with the XP`, async ({
    server,
    page,
    openAs,
  }) => {
    const { lead } = await server.createOrganisation({ lead: { role: 'lead' } });
    await server.setTime('2027-01-18T09:05:00Z');
    await openAs(lead, path);
    await page
      .getByRole('button', { name: /Time to post your update for Mon 18|Due by 09:30/ })
      .click();
    await page.getByRole('textbox', { name: 'Finished' }).fill('Planned the week');

    await page.getByRole('button', { name: 'Post', exact: true }).click();

    await expect(page.getByText('+10 XP')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}
