import { taskForm } from '@standup/contract/tasks';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { TASK_PRIORITIES, type TaskFields } from '@standup/domain/task';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { DateSheet } from '../../ui/date-pickers.tsx';
import { useDateWords } from '../../ui/dates.ts';
import { PickerSheet } from '../../ui/picker.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Input } from '../../ui/text-field.tsx';
import { useLayout } from '../../ui/use-layout.ts';
import { useTextScale } from '../../ui/use-text-scale';
import { ADD_TASK_ELEMENT_ID } from './focus-order.ts';
import { useStrings } from './strings.ts';
import { PRIORITY_ICONS } from './task-icons.ts';

/** The window width that the field, its chips and the button need at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 500;
const EMPTY_TASK: TaskFields = { title: '', status: 'todo', due: null, priority: 'medium' };

interface Props {
  today: CalendarDate;
  onAdd: (fields: TaskFields) => Promise<void>;
}

export function AddTaskForm({ today, onAdd }: Props) {
  const t = useStrings();
  const dateWords = useDateWords();
  const fitsOneRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH * useTextScale();
  const isWide = useLayout().twoPanes && fitsOneRow;
  const [openPicker, setOpenPicker] = useState<'due' | 'priority' | null>(null);
  const closePicker = () => setOpenPicker(null);

  const form = useForm({
    schema: taskForm,
    initial: EMPTY_TASK,
    async onSubmit(fields) {
      const submittedTitle: string = form.values.title;
      await onAdd(fields);
      // Keeps the start of the next title, if it was typed while this task was being stored.
      form.set(({ title }) => ({ ...EMPTY_TASK, title: title.replace(submittedTitle, '') }));
    },
  });
  const { error: titleError, ...titleField } = form.textField('title');
  const { title, due, priority } = form.values;
  const errorMessage = titleError ?? form.failure;

  const dueText = due && dateWords.day(due, today);
  const pickerChips = (
    <Row wrap style={styles.chips}>
      <Chip
        icon={CalendarDays}
        label={dueText ?? t('dueDate')}
        aria-label={`${t('dueDate')}: ${dueText ?? t('noDueDate')}`}
        tone={due ? 'accent' : undefined}
        onPress={() => setOpenPicker('due')}
      />
      <Chip
        icon={PRIORITY_ICONS[priority].glyph}
        label={t('priorityLabel', { priority: t(priority) })}
        tone={priority === EMPTY_TASK.priority ? undefined : 'accent'}
        onPress={() => setOpenPicker('priority')}
      />
    </Row>
  );

  return (
    <Column gap={4}>
      <Row>
        <Input
          {...titleField}
          id={ADD_TASK_ELEMENT_ID}
          label={t('addTask')}
          placeholder={t('addTask')}
          invalid={titleError !== undefined}
          enterKeyHint="done"
          // Keeps the focus for the next task. Phones read the first prop, and browsers the second.
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={form.submit}
          style={styles.input}
        />
        {isWide && pickerChips}
        <Button kind="primary" icon={Plus} label={t('add')} onPress={form.submit} />
      </Row>
      {!isWide && title !== '' && pickerChips}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {openPicker === 'due' && (
        <DateSheet
          {...form.field('due')}
          title={t('dueDate')}
          today={today}
          onClear={() => form.set({ due: null })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'priority' && (
        <PickerSheet
          {...form.field('priority')}
          title={t('priority')}
          options={TASK_PRIORITIES.map((value) => ({ value, label: t(value) })).reverse()}
          onClose={closePicker}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 120 },
  chips: { flexShrink: 1 },
});
