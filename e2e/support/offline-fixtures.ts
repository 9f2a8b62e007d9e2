import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from '../../server/test/test-user.ts';
import { type FaultProxy, startFaultProxy } from './fault-proxy.ts';
import { test as base, expect } from './fixtures.ts';

/** A Tuesday, ten minutes before the member's deadline. */
export const START_TIME = '2027-01-12T09:20:00Z';

interface OfflineFixtures {
  member: TestUser;
  faultProxy: FaultProxy;
  setAirplaneMode: (isOn: boolean) => Promise<void>;
}

/** `page` reaches the server through `faultProxy`. */
export const test = base.extend<OfflineFixtures>({
  async member({ server }, use) {
    const { member } = await server.createOrganisation({ member: {} });
    await server.setTime(START_TIME);
    await use(member);
  },

  async faultProxy({ server }, use) {
    const faultProxy = await startFaultProxy(server.url);
    await use(faultProxy);
    await faultProxy.stop();
  },

  baseURL: ({ faultProxy }, use) => use(faultProxy.url),

  async setAirplaneMode({ context, faultProxy }, use) {
    await use(async (isOn) => {
      // `setOffline` alone lets requests through around a reload under a service worker.
      faultProxy.setFault(isOn ? 'drop-request' : 'none');
      await context.setOffline(isOn);
    });
  },
});

export function getOfflineBanner(page: Page) {
  return page.getByText('Offline – changes will sync');
}

export function getNoteEditor(page: Page) {
  return page.getByRole('textbox', { name: 'Note text' });
}

export function getTaskCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function addTask(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Add a task' }).fill(title);
  await page.keyboard.press('Enter');
}

export async function createTask(user: TestUser, fields) {
  return (await user.api.tasks.create({ id: randomUUID(), ...fields })).id;
}

export async function createNote(user: TestUser, body: string) {
  return (await user.api.notes.save({ id: randomUUID(), body, baseVersion: null })).savedAs.id;
}

export async function listTasks(user: TestUser) {
  return (await user.api.tasks.changes({})).changes.flatMap(({ record }) => record ?? []);
}

export async function listNoteBodies(user: TestUser) {
  return (await user.api.notes.changes({})).changes.flatMap(({ record }) => record?.body ?? []);
}

function listStorageKeys(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('standup'));
    return getResult(database.transaction('entries').objectStore('entries').getAllKeys());
  });
}

/** Waits until Home, Tasks and Notes are in the browser's storage. */
export async function waitForStoredData(page: Page) {
  const expectedKeys = ['"home"', 'tasks/cursor', 'notes/cursor'].map((part) =>
    expect.stringContaining(part),
  );
  await expect.poll(() => listStorageKeys(page)).toEqual(expect.arrayContaining(expectedKeys));
}
