import { isOvernight, type Shift, type WeeklyShift } from '@standup/domain/shift';
import { hasSameTimes, toggleWeekday, WEEKDAYS } from '@standup/domain/weekly-shifts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '../../ui/field.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Tappable } from '../../ui/tappable.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { TimeField } from '../../ui/time-field.tsx';
import { CheckboxRow } from '../../ui/toggles.tsx';
import { radius, TOUCH_TARGET } from '../../ui/tokens.ts';
import { useShiftStrings } from './strings.ts';
import { formatWeekday } from './weekdays.ts';

interface WeekdayToggleProps {
  weekday: number;
  checked: boolean;
  onPress: () => void;
}

function WeekdayToggle({ weekday, checked, onPress }: WeekdayToggleProps) {
  const colors = useColors();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={formatWeekday(weekday)}
      ground={checked ? 'accentSoft' : 'surface'}
      onPress={onPress}
      style={[styles.weekday, { borderColor: checked ? colors.accent : colors.hairline }]}
    >
      <Text preset="label" color={checked ? 'accent' : 'textMuted'}>
        {formatWeekday(weekday, 'weekdayShort')}
      </Text>
    </Tappable>
  );
}

interface ShiftTimesProps {
  shift: Shift;
  /** The weekday's name. Omitted when the times apply to every working day. */
  day?: string;
  onChange: (times: Partial<Shift>) => void;
}

export function ShiftTimes({ shift, day, onChange }: ShiftTimesProps) {
  const t = useShiftStrings();
  return (
    <Row gap={12} align="flex-start">
      <Column grow>
        <TimeField
          label={day ? t('dayStart', { day }) : t('start')}
          value={shift.start}
          onChange={(start) => onChange({ start })}
        />
      </Column>
      <Column grow>
        <TimeField
          label={day ? t('dayEnd', { day }) : t('end')}
          hint={isOvernight(shift) ? t('endsNextDay') : undefined}
          value={shift.end}
          onChange={(end) => onChange({ end })}
        />
      </Column>
    </Row>
  );
}

interface Props {
  value: WeeklyShift[];
  error?: string;
  onChange: (shifts: WeeklyShift[]) => void;
}

export function WeeklyShiftsField({ value: shifts, error, onChange }: Props) {
  const t = useShiftStrings();
  const [firstShift] = shifts;
  const [isPerDay, setIsPerDay] = useState(
    firstShift !== undefined && !shifts.every((shift) => hasSameTimes(shift, firstShift)),
  );

  function setAllTimes(times: Partial<Shift>) {
    onChange(shifts.map((shift) => ({ ...shift, ...times })));
  }

  function setWeekdayTimes(weekday: number, times: Partial<Shift>) {
    onChange(shifts.map((shift) => (shift.weekday === weekday ? { ...shift, ...times } : shift)));
  }

  function handlePerDayChange(checked: boolean) {
    setIsPerDay(checked);
    if (!checked && firstShift) setAllTimes({ start: firstShift.start, end: firstShift.end });
  }

  return (
    <Column gap={12}>
      <Field
        label={t('workingDays')}
        hint={firstShift ? undefined : t('noWorkingDays')}
        error={error}
      >
        <Row wrap gap={2} role="group" aria-label={t('workingDays')}>
          {WEEKDAYS.map((weekday) => (
            <WeekdayToggle
              key={weekday}
              weekday={weekday}
              checked={shifts.some((shift) => shift.weekday === weekday)}
              onPress={() => onChange(toggleWeekday(shifts, weekday))}
            />
          ))}
        </Row>
      </Field>
      {firstShift && !isPerDay && <ShiftTimes shift={firstShift} onChange={setAllTimes} />}
      {isPerDay &&
        shifts.map((shift) => (
          <ShiftTimes
            key={shift.weekday}
            shift={shift}
            day={formatWeekday(shift.weekday)}
            onChange={(times) => setWeekdayTimes(shift.weekday, times)}
          />
        ))}
      {shifts.length > 1 && (
        <CheckboxRow
          title={t('differentHours')}
          value={isPerDay}
          onChange={handlePerDayChange}
          style={styles.perDayToggle}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flexGrow: 1,
    minWidth: 44,
    paddingHorizontal: 6,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    // Separates the focus ring from a selected day's border.
    outlineOffset: -6,
  },
  perDayToggle: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, borderRadius: radius.control },
});
