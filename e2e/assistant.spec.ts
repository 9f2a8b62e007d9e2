import { askAssistant } from '../server/test/ask-assistant.ts';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.ts';

const TUESDAY_NOON = '2027-01-12T12:00:00Z';

function getQuestionField(page) {
  return page.getByRole('textbox', { name: 'Ask a question' });
}

async function submitQuestion(page, text) {
  await getQuestionField(page).fill(text);
  await getQuestionField(page).press('Enter');
}

test('Acceptance check 9: Working Saturday', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation(
    { member: {} },
    { workingSaturdays: ['2027-01-16'] },
  );
  await server.setTime(TUESDAY_NOON);
  await openAs(member);

  await page.getByRole('button', { name: 'Assistant', exact: true }).click();
  await submitQuestion(page, 'Do I work this Saturday?');

  await expect(page.getByRole('log')).toContainText(
    'Yes, you work on Saturday 16 January, 09:00–17:00.',
  );
  await expectNoAccessibilityViolations(page);
});

test("a suggested question's answer links to the team board", async ({ server, page, openAs }) => {
  const { lead } = await server.createOrganisation({ lead: { role: 'lead' }, carmen: {} });
  await server.setTime(TUESDAY_NOON);
  await openAs(lead, '/assistant');

  await page.getByRole('button', { name: 'Who has not posted today?' }).click();
  await page.getByRole('button', { name: 'View team board' }).click();

  await expect(page.getByRole('group', { name: 'Not posted' })).toContainText('Carmen');
});

test('a new answer scrolls into view below a long history', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  for (let count = 0; count < 10; count++) await askAssistant(member, 'my tasks');
  await openAs(member, '/assistant');
  await expect(page.getByText('You have no open tasks.').nth(9)).toBeInViewport();

  await submitQuestion(page, 'my streak');

  await expect(page.getByRole('button', { name: 'View leaderboard' })).toBeInViewport();
});

test('clearing the history shows the suggested questions again', async ({
  server,
  page,
  openAs,
}) => {
  const { member } = await server.createOrganisation({ member: {} });
  await askAssistant(member, 'my tasks');
  await openAs(member, '/assistant');

  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByRole('button', { name: 'Delete history' }).click();

  await expect(page.getByRole('heading', { name: 'Suggested questions' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('a server error keeps the typed question', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await openAs(member, '/assistant');
  await expect(page.getByRole('heading', { name: 'Suggested questions' })).toBeVisible();
  await page.context().route('**/api/assistant/messages', (route) =>
    route.fulfill({
      status: 500,
      headers: { 'x-server-time': String(server.clock.now()) },
      json: { defined: false, code: 'SERVER_ERROR', status: 500, message: 'Failed' },
    }),
  );

  await submitQuestion(page, 'my streak');

  await expect(page.getByText('Something went wrong on the server.')).toBeVisible();
  await expect(getQuestionField(page)).toHaveValue('my streak');
});

test('the assistant is disabled offline', async ({ server, page, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await openAs(member, '/assistant');
  const suggestion = page.getByRole('button', { name: 'What are my open tasks?' });
  await expect(suggestion).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByText('The assistant needs a connection')).toBeVisible();
  await expect(suggestion).toBeDisabled();
  await expect(getQuestionField(page)).not.toBeEditable();
});
