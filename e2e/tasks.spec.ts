import { expect, expectNoAccessibilityViolations, TABLET_VIEWPORT } from './support/fixtures.ts';
import { createTask, getTaskCard, listTasks, test } from './support/offline-fixtures.ts';

const DANGER_COLOR = 'rgb(190, 37, 55)';

test('Acceptance check 8: Tasks', async ({ member, page, openAs }) => {
  await openAs(member, '/tasks');
  const titleField = page.getByRole('textbox', { name: 'Add a task' });
  await titleField.fill('Renew the certificate');
  await page.getByRole('button', { name: /^Due date/ }).click();
  await page.getByRole('radio', { name: 'Monday 11 January 2027' }).click();
  await page.getByRole('button', { name: 'Medium priority' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await titleField.press('Enter');

  await getTaskCard(page, 'Renew the certificate').click();

  await expect(page.getByRole('radio', { name: 'To do 0' })).toBeVisible();
  await page.getByRole('radio', { name: 'In progress 1' }).click();
  const card = getTaskCard(page, 'Renew the certificate');
  await expect(card.getByText('Overdue · Yesterday')).toHaveCSS('color', DANGER_COLOR);
  await expect
    .poll(() => listTasks(member))
    .toMatchObject([{ status: 'in_progress', due: '2027-01-11', priority: 'high' }]);
  await expectNoAccessibilityViolations(page);
});

test('a long press moves a task to any column, and Undo moves it back', async ({
  member,
  page,
  openAs,
}) => {
  await createTask(member, { title: 'Write the report' });
  await page.setViewportSize(TABLET_VIEWPORT);
  await openAs(member, '/tasks');

  await getTaskCard(page, 'Write the report').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(page.getByRole('group', { name: 'Done' })).toContainText('Write the report');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('group', { name: 'To do' })).toContainText('Write the report');
  await expect.poll(() => listTasks(member)).toMatchObject([{ status: 'todo', version: 3 }]);
});

test("a task's menu edits it, and sends only the changed field", async ({
  member,
  page,
  faultProxy,
  openAs,
}) => {
  await createTask(member, { title: 'Write the report', priority: 'high' });
  await openAs(member, '/tasks');

  await page.getByRole('button', { name: 'Options for Write the report' }).press('Enter');
  await page.getByRole('button', { name: 'Edit' }).press('Enter');
  await page.getByRole('textbox', { name: 'Title' }).fill('Write the summary');
  await page.keyboard.press('Enter');

  await expect(getTaskCard(page, 'Write the summary')).toBeVisible();
  await expect.poll(() => listTasks(member)).toMatchObject([{ title: 'Write the summary' }]);
  const request = faultProxy.requests.find(({ method }) => method === 'PATCH');
  expect(JSON.parse(request.body)).not.toHaveProperty('priority');
});

test('Undo restores a deleted task', async ({ member, page, openAs }) => {
  await createTask(member, { title: 'Write the report', due: '2027-01-20' });
  await openAs(member, '/tasks');
  await page.getByRole('button', { name: 'Options for Write the report' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(getTaskCard(page, 'Write the report')).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getTaskCard(page, 'Write the report')).toContainText('Wed 20 Jan');
});

test.describe('the keyboard focus', () => {
  test.beforeEach(async ({ member }) => {
    await createTask(member, { title: 'First', priority: 'high' });
    await createTask(member, { title: 'Second' });
  });

  test('follows a task to its next column', async ({ member, page, openAs }) => {
    await page.setViewportSize(TABLET_VIEWPORT);
    await openAs(member, '/tasks');

    await getTaskCard(page, 'First').press('Enter');

    await expect(
      getTaskCard(page.getByRole('group', { name: 'In progress' }), 'First'),
    ).toBeFocused();
  });

  test('goes to the next task when the menu moves one out of view', async ({
    member,
    page,
    openAs,
  }) => {
    await openAs(member, '/tasks');

    await page.getByRole('button', { name: 'Options for First' }).press('Enter');
    await page.getByRole('dialog').getByRole('radio', { name: 'Done' }).press('Enter');

    await expect(getTaskCard(page, 'Second')).toBeFocused();
  });
});
