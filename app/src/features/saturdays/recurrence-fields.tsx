import { type CalendarDate, isWithin } from '@standup/domain/calendar-date';
import { getPlanningRange } from '@standup/domain/calendar-year';
import {
  isSaturday,
  SATURDAY_ORDINALS,
  type SaturdayOrdinal,
} from '@standup/domain/saturday-pattern';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { DateField } from '../../ui/date-pickers.tsx';
import { Field } from '../../ui/field.tsx';
import { PickerField } from '../../ui/picker.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { type Recurrence, RECURRENCE_MODES } from './recurrence.ts';
import { useStrings } from './strings.ts';

const INTERVAL_WEEKS = [1, 2, 3, 4] as const;

interface Props {
  value: Recurrence;
  today: CalendarDate;
  onChange: (recurrence: Recurrence) => void;
}

export function RecurrenceFields({ value, today, onChange }: Props) {
  const t = useStrings();
  const { mode, ordinals, intervalWeeks, from, to } = value;
  const lastDate = getPlanningRange(today).to;
  const updateValue = (change: Partial<Recurrence>) => onChange({ ...value, ...change });

  function toggleOrdinal(ordinal: SaturdayOrdinal) {
    const others = ordinals.filter((candidate) => candidate !== ordinal);
    updateValue({ ordinals: ordinals.includes(ordinal) ? others : [...others, ordinal] });
  }

  return (
    <>
      <Segmented
        label={t('repeat')}
        options={RECURRENCE_MODES.map((option) => ({ value: option, label: t(option) }))}
        value={mode}
        onChange={(option) => updateValue({ mode: option })}
      />
      {mode === 'monthly' && (
        <Field label={t('ordinals')}>
          <Row wrap gap={4} role="group" aria-label={t('ordinals')} style={styles.ordinals}>
            {SATURDAY_ORDINALS.map((ordinal) => (
              <Chip
                key={ordinal}
                label={t(ordinal)}
                checked={ordinals.includes(ordinal)}
                onPress={() => toggleOrdinal(ordinal)}
              />
            ))}
          </Row>
        </Field>
      )}
      {mode === 'weekly' && (
        <PickerField
          label={t('interval')}
          options={INTERVAL_WEEKS.map((weeks) => ({ value: weeks, label: t(`every${weeks}`) }))}
          value={intervalWeeks}
          onChange={(weeks) => updateValue({ intervalWeeks: weeks })}
        />
      )}
      <Row wrap gap={12} align="flex-start">
        <Column style={styles.dateField}>
          <DateField
            label={t(mode === 'once' ? 'date' : 'from')}
            value={from}
            today={today}
            allows={(date) => isSaturday(date) && isWithin({ from: today, to: lastDate }, date)}
            onChange={(date) => updateValue({ from: date, to: date > to ? date : to })}
          />
        </Column>
        {mode !== 'once' && (
          <Column style={styles.dateField}>
            <DateField
              label={t('to')}
              value={to}
              today={today}
              allows={(date) => isWithin({ from, to: lastDate }, date)}
              onChange={(date) => updateValue({ to: date })}
            />
          </Column>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  ordinals: { rowGap: 0 },
  dateField: { flexGrow: 1, flexBasis: 200 },
});
