import type { FocusItem } from '@standup/contract/focus';
import { addImpliedCarries } from '@standup/domain/implied-carries';
import { listLineSuggestions } from '@standup/domain/line-suggestions';
import { withLines } from '@standup/domain/lines';
import { UPDATE_FIELDS, type UpdateField } from '@standup/domain/update-text';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet } from 'react-native';
import type { useForm } from '../../data/use-form.ts';
import { ChipScroller } from '../../ui/chip-scroller.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column } from '../../ui/stack.tsx';
import { useTasks } from '../tasks/use-tasks.ts';
import type { Writing } from './drafts.ts';
import { FocusMarks } from './focus-marks.tsx';
import { useStrings } from './strings.ts';
import { UpdateFieldInput } from './update-field-input.tsx';

export type UpdateForm = ReturnType<typeof useForm<Writing, unknown>>;

/** Further suggestions appear as these are added. */
const MAX_VISIBLE_SUGGESTIONS = 8;

interface SuggestionsProps {
  field: UpdateField;
  lines: string[];
  onAdd: (line: string) => void;
}

function LineSuggestions({ field, lines, onAdd }: SuggestionsProps) {
  const t = useStrings();
  if (lines.length === 0) return null;
  return (
    <ChipScroller label={t('suggestions')}>
      {lines.slice(0, MAX_VISIBLE_SUGGESTIONS).map((line) => (
        <Column key={line} justify="center" style={styles.suggestion}>
          <Chip
            icon={Plus}
            label={line}
            aria-label={t('addLine', { field: t(field), line })}
            onPress={() => onAdd(line)}
          />
        </Column>
      ))}
    </ChipScroller>
  );
}

interface Props {
  form: UpdateForm;
  focusItems: FocusItem[];
  lastPostedAt: string | null;
}

/** The focus items and the three text fields, each with the lines that one tap can add. */
export function UpdateFields({ form, focusItems, lastPostedAt }: Props) {
  const tasks = useTasks().data ?? [];
  const marks = addImpliedCarries(focusItems, form.values);
  const markedItems = focusItems.map((item) => ({
    ...item,
    ...marks.find(({ id }) => id === item.id),
  }));
  const doneFocusTexts = markedItems
    .filter(({ state }) => state === 'done')
    .map(({ text }) => text);
  const suggestions = listLineSuggestions(form.values, { doneFocusTexts, tasks, lastPostedAt });

  function addLine(field: UpdateField, line: string) {
    form.set((current) => ({ [field]: withLines(current[field], [line]) }));
  }

  return (
    <>
      <FocusMarks items={markedItems} {...form.field('focus')} />
      <Column gap={16}>
        {UPDATE_FIELDS.map((field) => (
          <Column key={field} gap={2}>
            <UpdateFieldInput name={field} {...form.textField(field)} />
            <LineSuggestions
              field={field}
              lines={suggestions[field]}
              onAdd={(line) => addLine(field, line)}
            />
          </Column>
        ))}
      </Column>
    </>
  );
}

// Narrower than a phone, so that the start of the next suggestion is visible.
const styles = StyleSheet.create({ suggestion: { maxWidth: 280, paddingTop: 4 } });
