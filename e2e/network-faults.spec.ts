import { DAY, HOUR, MINUTE } from '@standup/domain/time';
import { expect, PASSWORD } from './support/fixtures.ts';
import {
  addTask,
  createNote,
  createTask,
  getNoteEditor,
  getOfflineBanner,
  getTaskCard,
  getVisibleText,
  listNoteBodies,
  listTasks,
  START_TIME,
  test,
  waitForStoredData,
} from './support/offline-fixtures.ts';

async function typeUpdate(page) {
  await page.getByRole('textbox', { name: 'Finished' }).fill('Shipped the importer');
}

async function pressPost(page) {
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}

test('a post whose response was lost is counted once', async ({
  member,
  page,
  faultProxy,
  openAs,
}) => {
  await openAs(member, '/compose');
  await typeUpdate(page);
  faultProxy.setFault('drop-response');
  await pressPost(page);
  await expect.poll(async () => (await member.api.home.get()).xp).toBe(10);
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  faultProxy.setFault('none');

  await expect(page.getByText('+10 XP')).toBeVisible();
  expect((await member.api.home.get()).xp).toBe(10);
});

for (const [description, fault] of [
  ['a Wi-Fi portal that responds 200', 'captive-portal'],
  ['a gateway whose server is down', 'bad-gateway'],
]) {
  test(`${description} counts as offline`, async ({ member, page, faultProxy, openAs }) => {
    await openAs(member, '/tasks');
    await expect(page.getByRole('radio', { name: 'To do 0' })).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Add a task' })).toBeVisible();
    // An installed app loads its chunks from the service worker, which this file does not run.
    faultProxy.setFault(({ path }) => (path.startsWith('/_expo/') ? 'none' : fault));

    await addTask(page, 'Book the hotel');
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getTaskCard(page, 'Book the hotel')).toContainText('Waiting to send');
    faultProxy.setFault('none');

    await expect(getOfflineBanner(page)).toBeHidden();
    await expect.poll(() => listTasks(member)).toMatchObject([{ title: 'Book the hotel' }]);
  });
}

test('cached tasks show while the server does not respond', async ({
  member,
  page,
  faultProxy,
  openAs,
}) => {
  await createTask(member, { title: 'Book the hotel' });
  await openAs(member, '/tasks');
  await waitForStoredData(page);
  faultProxy.setFault(({ path }) => (path.startsWith('/api/') ? 'hang' : 'none'));

  await page.reload();

  await expect(getTaskCard(page, 'Book the hotel')).toBeVisible();
});

test('a server error keeps the update and offers Retry', async ({
  member,
  page,
  faultProxy,
  openAs,
}) => {
  await openAs(member, '/compose');
  await typeUpdate(page);
  faultProxy.setFault(({ method }) => (method === 'POST' ? 'server-error' : 'none'));
  await pressPost(page);
  await expect(page.getByRole('alert')).toContainText('Something went wrong on the server');
  await expect(getVisibleText(page, 'Shipped the importer')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  faultProxy.setFault('none');

  await expect(getVisibleText(page, 'On time')).toBeVisible();
  expect((await member.api.home.get()).update.finished).toBe('Shipped the importer');
});

test('a device clock that is an hour fast does not make a queued post late', async ({
  server,
  member,
  page,
  openAs,
  setAirplaneMode,
}) => {
  const deviceTime = Date.parse(START_TIME) + HOUR;
  await page.clock.setFixedTime(deviceTime);
  await openAs(member, '/compose');
  await expect(page.getByText('Due by 09:30', { exact: true })).toBeVisible();
  await setAirplaneMode(true);
  await typeUpdate(page);
  await pressPost(page);
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await page.clock.setFixedTime(deviceTime + 21 * MINUTE);
  await server.setTime('2027-01-12T09:41:00Z');
  await setAirplaneMode(false);

  await expect(getVisibleText(page, 'On time')).toBeVisible();
  const { update } = await member.api.home.get();
  expect(update).toMatchObject({ postedTime: '09:20', synced: { time: '09:41' } });
});

test('a note typed before the token expired is sent after signing in again', async ({
  server,
  page,
  openAs,
  setAirplaneMode,
}) => {
  const { member } = await server.createOrganisation({ member: { password: PASSWORD } });
  await openAs(member, '/notes');
  await page.getByRole('button', { name: 'New note' }).click();
  await setAirplaneMode(true);
  await getNoteEditor(page).fill('Typed before a long trip');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await server.setTime('2027-02-15T09:00:00Z');
  await setAirplaneMode(false);

  await page.getByRole('textbox', { name: 'Work email or phone' }).fill(member.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect.poll(() => listNoteBodies(member)).toEqual(['Typed before a long trip']);
});

test('a week-old device loses to newer edits, and its note becomes a copy', async ({
  server,
  member,
  page,
  openAs,
  setAirplaneMode,
}) => {
  const taskId = await createTask(member, { title: 'Book the hotel' });
  const noteId = await createNote(member, 'Original');
  await page.clock.setFixedTime(START_TIME);
  await openAs(member, `/notes?note=${noteId}`);
  await expect(getNoteEditor(page)).toHaveValue('Original');
  await page.getByRole('button', { name: 'Tasks' }).click();
  await expect(getTaskCard(page, 'Book the hotel')).toBeVisible();
  await setAirplaneMode(true);
  await getTaskCard(page, 'Book the hotel').click();
  await page.getByRole('button', { name: 'More' }).click();
  await getNoteEditor(page).fill('Week-old text');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.clock.setFixedTime(Date.parse(START_TIME) + 7 * DAY);
  await server.setTime('2027-01-19T09:20:00Z');
  await member.api.tasks.edit({ id: taskId, status: 'done', baseVersion: 1, queuedMs: DAY });
  await member.api.notes.save({ id: noteId, body: 'Newer text', baseVersion: 1, queuedMs: DAY });
  await setAirplaneMode(false);

  const copyRow = page.getByRole('button', { name: /Week-old text.*Conflicted copy/ });
  await expect(copyRow).toBeVisible();
  await expect(page.getByRole('button', { name: /Newer text/ })).toBeVisible();
  expect((await member.api.notes.get({ id: noteId })).body).toBe('Newer text');
  expect(await listTasks(member)).toMatchObject([{ status: 'done', version: 3 }]);
});
