import { signedIn } from '../../http/implement.ts';
import { createTask, deleteTask, editTask, listTaskChanges } from './service.ts';

export const tasks = {
  changes: signedIn.tasks.changes.handler(({ context, input }) =>
    listTaskChanges(context, input.since),
  ),
  create: signedIn.tasks.create.handler(({ context, input }) => createTask(context, input)),
  edit: signedIn.tasks.edit.handler(({ context, input }) => editTask(context, input)),
  delete: signedIn.tasks.delete.handler(({ context, input }) => deleteTask(context, input)),
};
