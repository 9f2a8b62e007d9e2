import { type Task, taskForm } from '@standup/contract/tasks';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { getChangedFields } from '@standup/domain/changed-fields';
import { TASK_PRIORITIES, TASK_STATUSES, type TaskStatus } from '@standup/domain/task';
import Check from '@lucide/icons/icons/check';
import Pencil from '@lucide/icons/icons/pencil';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useForm } from '../../data/use-form.ts';
import { Divider } from '../../ui/card.tsx';
import { DateField } from '../../ui/date-pickers.tsx';
import { Field } from '../../ui/field.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { DiscardSheet } from '../../ui/unsaved-changes.tsx';
import { useStrings } from './strings.ts';
import { STATUS_ICONS } from './task-icons.ts';
import type { TaskActions } from './use-task-actions.ts';

interface MenuProps {
  currentStatus: TaskStatus;
  onMove: (status: TaskStatus) => void;
  onEdit: () => void;
  onDelete: () => void;
}

function TaskMenu({ currentStatus, onMove, onEdit, onDelete }: MenuProps) {
  const t = useStrings();
  return (
    <>
      <RadioGroup label={t('status')}>
        {TASK_STATUSES.map((status) => (
          <ListRow
            key={status}
            role="radio"
            aria-checked={status === currentStatus}
            title={t(status)}
            leading={<Icon {...STATUS_ICONS[status]} />}
            trailing={status === currentStatus && <Icon glyph={Check} color="accent" />}
            onPress={() => onMove(status)}
          />
        ))}
      </RadioGroup>
      <Divider />
      <ListRow title={t('edit')} leading={<Icon glyph={Pencil} />} onPress={onEdit} />
      <ListRow
        title={t('delete')}
        titleColor="danger"
        leading={<Icon glyph={Trash} color="danger" />}
        onPress={onDelete}
      />
    </>
  );
}

interface Props {
  task: Task;
  today: CalendarDate;
  actions: TaskActions;
  onClose: () => void;
}

/** The menu and the edit form share one sheet, so that no modal opens while another closes. */
export function TaskSheet({ task, today, actions, onClose }: Props) {
  const t = useStrings();
  const [step, setStep] = useState<'menu' | 'form' | 'confirmDiscard'>('menu');
  const form = useForm({
    schema: taskForm,
    initial: task,
    worksOffline: true,
    async onSubmit(fields) {
      const changedFields = getChangedFields(task, fields);
      if (Object.keys(changedFields).length > 0) await actions.queueEdit(task, changedFields);
      onClose();
    },
  });
  const hasChanges = Object.keys(getChangedFields(task, form.values)).length > 0;

  function handleMove(status: TaskStatus) {
    onClose();
    if (status !== task.status) actions.moveTask({ task, status });
  }

  function handleDelete() {
    onClose();
    actions.deleteTask(task);
  }

  if (step === 'menu') {
    return (
      <Sheet title={task.title} onClose={onClose} flush>
        <TaskMenu
          currentStatus={task.status}
          onMove={handleMove}
          onEdit={() => setStep('form')}
          onDelete={handleDelete}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('editTitle')}
      onClose={hasChanges ? () => setStep('confirmDiscard') : onClose}
      footer={<FormFooter form={form} />}
    >
      <TextField
        {...form.textField('title')}
        label={t('taskTitle')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <DateField
        {...form.field('due')}
        label={t('dueDate')}
        placeholder={t('noDueDate')}
        today={today}
        onClear={() => form.set({ due: null })}
      />
      <Field label={t('priority')}>
        <Segmented
          {...form.field('priority')}
          label={t('priority')}
          options={TASK_PRIORITIES.map((value) => ({ value, label: t(value) }))}
        />
      </Field>
      {step === 'confirmDiscard' && (
        <DiscardSheet onDiscard={onClose} onClose={() => setStep('form')} />
      )}
    </Sheet>
  );
}
