import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { startFaultProxy } from '../../e2e/support/fault-proxy.ts';
import { openSession } from '../src/data/session.ts';
import { createSerialQueue } from '../src/device/serial-queue.ts';
import { editUpdate, postUpdate } from '../src/features/home/writes.ts';
import { deleteNote, saveNote } from '../src/features/notes/writes.ts';
import { createTask, deleteTask, editTask } from '../src/features/tasks/writes.ts';
import { createFakeDevice } from './fake-device.ts';

export const WRITE_KINDS = [
  postUpdate,
  editUpdate,
  createTask,
  editTask,
  deleteTask,
  saveNote,
  deleteNote,
];

const EDITED_AT = '2027-01-08T12:00:00.000Z';

export function createNoteDraft(fields = {}) {
  const branch = { baseVersion: null, branchId: randomUUID() };
  return { id: randomUUID(), body: 'Text', editedAt: EDITED_AT, ...branch, ...fields };
}

export function createTaskInput(fields = {}) {
  const defaults = { title: 'Task', status: 'todo', due: null, priority: 'medium' };
  return { id: randomUUID(), editedAt: EDITED_AT, ...defaults, ...fields };
}

/** Returns a function that creates the `Tabs` of one more tab in the same browser. */
export function createTabGroup() {
  const listeners = new Set();
  const locks = new Map();

  return function createTab() {
    const tab = {
      oneAtATime(name, operation) {
        if (!locks.has(name)) locks.set(name, createSerialQueue());
        return locks.get(name)(operation);
      },
      tellOthers(topic, message) {
        for (const listener of listeners)
          if (listener.tab !== tab && listener.topic === topic) listener.callback(message);
      },
      listen(topic, callback) {
        const listener = { tab, topic, callback };
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    return tab;
  };
}

/** A device with in-memory storage, whose real sessions reach `server` through a fault proxy. */
export async function startTestDevice(server, user) {
  const proxy = await startFaultProxy(server.url);
  const device = createFakeDevice();
  const createTab = createTabGroup();
  const account = { serverUrl: proxy.url, me: await user.api.me.get() };
  const token = await user.getToken();
  onTestFinished(() => proxy.stop());

  /** Opens a session on the device's storage, as a new tab or a restarted app does. */
  async function startApp() {
    const session = await openSession(account, {
      device: { ...device, tabs: createTab() },
      token,
      writes: WRITE_KINDS,
      onEnded: () => undefined,
    });
    onTestFinished(() => session.close());
    return session;
  }

  function listDeliveredWrites() {
    return proxy.requests.filter(({ method, fault }) => method !== 'GET' && fault === 'none');
  }

  return { proxy, storage: device.storage, startApp, listDeliveredWrites };
}

/** Creates a member, and a device on which their app is running. */
export async function startMemberDevice(server) {
  const { member } = await server.createOrganisation({ member: {} });
  const device = await startTestDevice(server, member);
  const session = await device.startApp();
  return { ...device, member, session, outbox: session.outbox };
}
