import { expect, expectNoAccessibilityViolations, TABLET_VIEWPORT } from './support/fixtures.ts';
import {
  createNote,
  getNoteEditor,
  getOfflineBanner,
  getVisibleText,
  listNoteBodies,
  START_TIME,
  test,
} from './support/offline-fixtures.ts';
import { signInContext } from './support/web-server.ts';

test('Acceptance check 10: Offline note', async ({
  server,
  browser,
  member,
  page,
  openAs,
  setAirplaneMode,
}) => {
  const text = 'Ideas from the flight\n\n  - shorter standups  \n';
  await openAs(member, '/notes');
  await expect(page.getByText('No notes')).toBeVisible();
  await setAirplaneMode(true);
  await expect(getOfflineBanner(page)).toBeVisible();

  await page.getByRole('button', { name: 'New note' }).click();
  await getNoteEditor(page).pressSequentially(text);
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await setAirplaneMode(false);

  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  await expect(getNoteEditor(page)).toHaveValue(text);
  const secondDevice = await browser.newContext({ viewport: TABLET_VIEWPORT });
  await signInContext(secondDevice, server.url, server.createClient(member.id));
  const secondPage = await secondDevice.newPage();
  await secondPage.goto(`${server.url}/notes`);
  await secondPage.getByRole('button', { name: /Ideas from the flight/ }).click();
  await expect(getNoteEditor(secondPage)).toHaveValue(text);
  await expectNoAccessibilityViolations(secondPage);
  await secondDevice.close();
});

test('a refetch does not replace the text that is being typed', async ({
  member,
  page,
  openAs,
}) => {
  const id = await createNote(member, 'Original');
  await page.clock.install();
  await openAs(member, `/notes?note=${id}`);
  await expect(getNoteEditor(page)).toHaveValue('Original');
  await getNoteEditor(page).fill('Typed here');
  await expect.poll(() => listNoteBodies(member)).toEqual(['Typed here']);
  await expect(getVisibleText(page, 'Saved')).toBeVisible();

  await member.api.notes.save({ id, body: 'Typed elsewhere', baseVersion: 1 });
  await page.clock.fastForward(15_000);

  await expect(page.getByRole('button', { name: 'Show latest' })).toBeVisible();
  await expect(getNoteEditor(page)).toHaveValue('Typed here');
});

test('Undo restores a deleted note', async ({ member, page, openAs }) => {
  const id = await createNote(member, 'Keep me');
  await openAs(member, '/notes');
  await page.getByRole('button', { name: /Keep me/ }).click();
  await page.getByRole('button', { name: 'Delete note' }).click();
  await expect(getVisibleText(page, 'No notes')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /Keep me/ })).toBeVisible();
  await expect
    .poll(async () => (await member.api.notes.list()).items)
    .toMatchObject([{ id, version: 3, isConflictedCopy: false }]);
});

test('two tabs continue one note offline without a conflict', async ({
  member,
  context,
  page,
  faultProxy,
  openAs,
}) => {
  const id = await createNote(member, 'Start');
  await openAs(member, `/notes?note=${id}`);
  const secondTab = await context.newPage();
  await secondTab.goto(`/notes?note=${id}`);
  for (const tab of [page, secondTab]) await expect(getNoteEditor(tab)).toHaveValue('Start');
  faultProxy.setFault('drop-request');

  await getNoteEditor(page).fill('Start, first tab');
  await expect(getNoteEditor(secondTab)).toHaveValue('Start, first tab');
  await getNoteEditor(secondTab).fill('Start, first tab, second tab');
  await expect(getNoteEditor(page)).toHaveValue('Start, first tab, second tab');
  faultProxy.setFault('none');

  for (const tab of [page, secondTab]) await expect(getVisibleText(tab, 'Saved')).toBeVisible();
  expect(await listNoteBodies(member)).toEqual(['Start, first tab, second tab']);
  const writeIds = faultProxy.requests
    .filter(({ method, fault }) => method === 'PUT' && fault === 'none')
    .map(({ body }) => JSON.parse(body).writeId);
  expect(writeIds).toEqual([...new Set(writeIds)]);
});

test('a long list renders no further rows while the editor covers it', async ({
  member,
  page,
  openAs,
}) => {
  for (let index = 0; index < 60; index++) await createNote(member, `Meeting ${index}`);
  await openAs(member, '/notes');
  const rows = page.getByRole('button', { name: /Meeting/, includeHidden: true });

  await rows.first().click();
  await getNoteEditor(page).fill('Agenda');
  await expect.poll(() => listNoteBodies(member)).toContain('Agenda');

  expect(await rows.count()).toBeLessThan(40);
});

test('a link to a note that failed to load offers Retry instead of an empty editor', async ({
  member,
  page,
  openAs,
}) => {
  const id = await createNote(member, 'Original');
  const headers = { 'x-server-time': String(Date.parse(START_TIME)) };
  await page.route(/\/api\/notes/, (route) => route.fulfill({ status: 500, headers, json: {} }));
  await openAs(member, `/notes?note=${id}`);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(getNoteEditor(page)).toBeHidden();
});
