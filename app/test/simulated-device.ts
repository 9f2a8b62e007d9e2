import { randomUUID } from 'node:crypto';
import { applyQueuedNoteWrites, getBranch } from '../src/features/notes/queued-notes.ts';
import { deleteNote, saveNote } from '../src/features/notes/writes.ts';
import { applyQueuedTaskWrites } from '../src/features/tasks/queued-tasks.ts';
import { createTask, deleteTask, editTask } from '../src/features/tasks/writes.ts';
import { createTaskInput, startTestDevice } from './test-device.ts';

/** What the users of both devices did, from which the simulation derives its expectations. */
export function createHistory() {
  return {
    typedWords: [],
    /** Words that were on a device's screen when it deleted their note. */
    deletedWords: new Set(),
    /** The device that typed each branch, and the note and version that it typed on. */
    noteBranches: new Map(),
    /** Each task's fields as they were last edited, on whichever device. */
    taskFields: new Map(),
    taskEditors: new Map(),
    deletedTaskIds: new Set(),
    delayedRequestIds: new Set(),
  };
}

function pickItem(items, index) {
  return items[index % items.length];
}

/**
 * Drives a real session as the screens do. It is offline except during `sendWrites` and
 * `fetchChanges`, so that the outbox's own timers cannot change the outcome of a seed.
 */
export class SimulatedDevice {
  /** The open editor's text, which no fetched change replaces. */
  draft = null;

  static async start(server, user, history) {
    const device = await startTestDevice(server, user);
    device.proxy.setFault('drop-request');
    return Object.assign(new SimulatedDevice(), device, {
      history,
      session: await device.startApp(),
    });
  }

  listNotes() {
    const { replicas, outbox } = this.session;
    return applyQueuedNoteWrites(replicas.notes.records.get() ?? [], outbox.snapshot());
  }

  listTasks() {
    const { replicas, outbox } = this.session;
    return applyQueuedTaskWrites(replicas.tasks.records.get() ?? [], outbox.snapshot());
  }

  addEditor(editorsById, id) {
    editorsById.set(id, new Set(editorsById.get(id)).add(this));
  }

  startDraft(note) {
    const text = { id: note?.id ?? randomUUID(), body: note?.body ?? '' };
    this.draft = { ...text, ...getBranch(note, randomUUID) };
  }

  async queueDraft(kind, body) {
    this.draft = { ...this.draft, body, editedAt: new Date().toISOString() };
    const { id: noteId, branchId, baseVersion } = this.draft;
    this.history.noteBranches.set(branchId, { device: this, noteId, baseVersion });
    await this.session.outbox.add(kind, this.draft);
  }

  async typeWord({ index }) {
    if (!this.draft) this.startDraft(pickItem(this.listNotes(), index));
    const word = `word${this.history.typedWords.length}`;
    this.history.typedWords.push(word);
    await this.queueDraft(saveNote, `${this.draft.body} ${word}`);
  }

  async createNote(step) {
    this.startDraft(undefined);
    await this.typeWord(step);
  }

  closeEditor() {
    this.draft = null;
  }

  async deleteNote({ index, isUndone }) {
    const note = pickItem(this.listNotes(), index);
    if (!note) return;
    if (this.draft?.id !== note.id) this.startDraft(note);
    const { body } = this.draft;
    await this.queueDraft(deleteNote, body);
    if (isUndone) await this.queueDraft(saveNote, body);
    else for (const word of body.split(' ')) this.history.deletedWords.add(word);
    this.closeEditor();
  }

  async createTask() {
    const input = createTaskInput();
    const { id, title, status, due, priority } = input;
    this.history.taskFields.set(id, { title, status, due, priority });
    this.addEditor(this.history.taskEditors, id);
    await this.session.outbox.add(createTask, input);
  }

  async editTask({ index, fields }) {
    const task = pickItem(this.listTasks(), index);
    if (!task) return;
    Object.assign(this.history.taskFields.get(task.id), fields);
    this.addEditor(this.history.taskEditors, task.id);
    await this.session.outbox.add(editTask, { id: task.id, baseVersion: task.version, fields });
  }

  async deleteTask({ index }) {
    const task = pickItem(this.listTasks(), index);
    if (!task) return;
    this.history.deletedTaskIds.add(task.id);
    await this.session.outbox.add(deleteTask, { id: task.id });
  }

  /** Makes one attempt for each of `faults`, or fewer if the outbox empties. */
  async sendWrites({ faults }) {
    const { outbox } = this.session;
    const remainingFaults = [...faults];
    await outbox.flush();
    this.proxy.setFault(({ method, path, body }) => {
      const fault = (method !== 'GET' && remainingFaults.shift()) || 'drop-request';
      if (fault === 'delay-request')
        this.history.delayedRequestIds.add(JSON.parse(body).id ?? path.split('/').at(-1));
      return fault;
    });
    for (let attempt = 0; attempt < faults.length; attempt++) await outbox.send();
    this.proxy.setFault('drop-request');
    await outbox.send();
  }

  async fetchChanges() {
    const { replicas, outbox } = this.session;
    this.proxy.setFault(({ method }) => (method === 'GET' ? 'none' : 'drop-request'));
    await Promise.all([replicas.tasks.sync(), replicas.notes.sync()]);
    this.proxy.setFault('drop-request');
    await outbox.send();
  }

  async sendAllWrites() {
    await this.sendWrites({ faults: this.session.outbox.snapshot().map(() => 'none') });
  }

  async deliverDelayedRequests() {
    await this.proxy.deliverDelayed();
  }

  async restartApp() {
    await this.session.close();
    this.closeEditor();
    this.session = await this.startApp();
    await Promise.all([this.session.replicas.tasks.load(), this.session.replicas.notes.load()]);
  }
}
