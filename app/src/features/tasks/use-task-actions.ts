import type { Task } from '@standup/contract/tasks';
import type { TaskFields, TaskStatus } from '@standup/domain/task';
import { isoOf } from '@standup/domain/time';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useDevice } from '../../device/device.ts';
import { moveKeyboardFocusAfter } from '../../ui/focus/keyboard-focus';
import { useToast } from '../../ui/toast.tsx';
import { listFocusTargets } from './focus-order.ts';
import { useStrings } from './strings.ts';
import type { TaskGroups } from './task-groups.ts';
import { createTask, deleteTask, editTask } from './writes.ts';

export type TaskActions = ReturnType<typeof useTaskActions>;

/** `queueCreation` and `queueEdit` reject on failure, for forms. The others show a toast. */
export function useTaskActions(groups: TaskGroups | undefined) {
  const t = useStrings();
  const { outbox, now } = useSession();
  const { newId, tapLightly } = useDevice();
  const showToast = useToast();

  function queueCreation({ title, status, due, priority }: TaskFields) {
    const fields = { title, status, due, priority };
    return outbox.add(createTask, { ...fields, id: newId(), editedAt: isoOf(now()) });
  }

  function queueEdit({ id, title, version: baseVersion }: Task, fields: Partial<TaskFields>) {
    return outbox.add(editTask, { id, title, fields, baseVersion, editedAt: isoOf(now()) });
  }

  function queueMove(task: Task, status: TaskStatus) {
    return moveKeyboardFocusAfter(queueEdit(task, { status }), listFocusTargets(task, groups));
  }

  function queueDeletion(task: Task) {
    const deletion = outbox.add(deleteTask, {
      id: task.id,
      title: task.title,
      editedAt: isoOf(now()),
    });
    return moveKeyboardFocusAfter(deletion, listFocusTargets(task, groups));
  }

  function showUndo(message: string, onPress: () => void) {
    showToast({ message, action: { label: t('undo'), onPress } });
  }

  const undoMove = useAction((task: Task) => queueMove(task, task.status));
  const move = useAction(
    ({ task, status }: { task: Task; status: TaskStatus }) => queueMove(task, status),
    {
      onDone(_result, { task, status }) {
        tapLightly();
        showUndo(t('moved', { status: t(status) }), () => undoMove.run(task));
      },
    },
  );

  // A deletion is final on the server, so Undo creates the task again under a new id.
  const undoDeletion = useAction(queueCreation);
  const deletion = useAction(queueDeletion, {
    onDone: (_result, task) => showUndo(t('deleted'), () => undoDeletion.run(task)),
  });

  return { queueCreation, queueEdit, moveTask: move.run, deleteTask: deletion.run };
}
