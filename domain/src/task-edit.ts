import { type EditStamp, isLaterEdit } from './edit-order.ts';
import { TASK_FIELD_NAMES, type TaskFields } from './task.ts';
import type { Instant } from './time.ts';

interface FieldStamp extends EditStamp {
  /** The task's version after this field was last set. */
  version: number;
}

export interface TaskState extends TaskFields {
  version: number;
  completedAt: Instant | null;
  fieldStamps: Record<keyof TaskFields, FieldStamp>;
}

export interface TaskEdit extends EditStamp {
  fields: Partial<TaskFields>;
  /** The last version that the device had received. */
  baseVersion: number;
}

export function createTaskState(fields: TaskFields, editStamp: EditStamp): TaskState {
  const { title, status, due, priority } = fields;
  const stamp = { ...editStamp, version: 1 };
  return {
    title,
    status,
    due,
    priority,
    version: 1,
    completedAt: status === 'done' ? stamp.editedAt : null,
    fieldStamps: { title: stamp, status: stamp, due: stamp, priority: stamp },
  };
}

/** Last edit wins, field by field. An edit always overrides a value that its device had received. */
export function applyTaskEdit<Task extends TaskState>(task: Task, edit: TaskEdit): Task {
  const version = task.version + 1;
  const edited = { ...task, version, fieldStamps: { ...task.fieldStamps } };

  for (const name of TASK_FIELD_NAMES) {
    const stamp = task.fieldStamps[name];
    const isWinner = edit.baseVersion >= stamp.version || isLaterEdit(edit, stamp);
    if (edit.fields[name] === undefined || !isWinner) continue;
    Object.assign(edited, { [name]: edit.fields[name] });
    const editedAt = Math.max(edit.editedAt, stamp.editedAt);
    edited.fieldStamps[name] = { editedAt, deviceId: edit.deviceId, version };
  }

  const completedAt = task.completedAt ?? edited.fieldStamps.status.editedAt;
  return { ...edited, completedAt: edited.status === 'done' ? completedAt : null };
}
