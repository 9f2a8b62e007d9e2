import { type NewSaturdays, newSaturdays } from '@standup/contract/saturdays';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { useState } from 'react';
import * as v from 'valibot';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { SwitchRow } from '../../ui/toggles.tsx';
import { useConfirmCalendarChange } from '../calendar/use-confirm-calendar-change.ts';
import { ShiftTimes } from '../shifts/weekly-shifts-field.tsx';
import { AudienceField } from './audience-field.tsx';
import { RecurrenceFields } from './recurrence-fields.tsx';
import { createDefaultRecurrence, createPatternInput } from './recurrence.ts';
import { PatternPreview, SingleDateNotice } from './saturday-preview.tsx';
import { useStrings } from './strings.ts';

/** The dates come from the preview and not from a field. */
const formSchema = v.omit(newSaturdays, ['dates']);
const INITIAL_VALUES: Omit<NewSaturdays, 'dates'> = { locationId: null, teamId: null, shift: null };
const DEFAULT_SPECIAL_HOURS = { start: '09:00', end: '13:00' };

function AddSaturdaysForm({ today }: { today: CalendarDate }) {
  const t = useStrings();
  const { api, queries } = useSession();
  const navigation = useNavigator();
  const confirmChange = useConfirmCalendarChange();
  const [recurrence, setRecurrence] = useState(() => createDefaultRecurrence(today));
  const [selectionOverrides, setSelectionOverrides] = useState<Record<CalendarDate, boolean>>({});
  const form = useForm({ schema: formSchema, initial: INITIAL_VALUES, onSubmit: saveSaturdays });
  const { shift, ...audience } = form.values;

  const input = { ...audience, ...createPatternInput(recurrence) };
  const preview = useScreenQuery(queries.saturdays.preview.queryOptions({ input }));
  const isSingleDate = recurrence.mode === 'once';
  const patternDates = (preview.data?.items ?? [])
    .filter(({ date, holidayName }) => selectionOverrides[date] ?? holidayName === null)
    .map(({ date }) => date);
  const dates = isSingleDate ? [recurrence.from] : patternDates;

  async function saveSaturdays(values: typeof INITIAL_VALUES): Promise<void> {
    const change = await api.saturdays.add({ ...values, dates });
    await confirmChange(t('added', { count: change.count }), change);
    navigation.popTo('Saturdays');
  }

  const footer = <FormFooter form={form} submitLabel={t('submit', { count: dates.length })} />;
  return (
    <Screen title={t('add')} footer={footer}>
      <Column gap={16}>
        <RecurrenceFields value={recurrence} today={today} onChange={setRecurrence} />
        <AudienceField value={audience} onChange={form.set} />
        <RowGroup>
          <SwitchRow
            title={t('specialHours')}
            subtitle={t('specialHoursHint')}
            value={shift !== null}
            onChange={(isOn) => form.set({ shift: isOn ? DEFAULT_SPECIAL_HOURS : null })}
          />
          {shift && (
            <Column padding={16}>
              <ShiftTimes
                shift={shift}
                onChange={(times) => form.set({ shift: { ...shift, ...times } })}
              />
            </Column>
          )}
        </RowGroup>
      </Column>
      <Loaded query={preview} skeleton={isSingleDate ? null : undefined}>
        {({ items }) =>
          isSingleDate ? (
            <SingleDateNotice item={items[0]} />
          ) : (
            <PatternPreview
              items={items}
              selectedDates={dates}
              onSelect={(date, isSelected) =>
                setSelectionOverrides({ ...selectionOverrides, [date]: isSelected })
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function AddSaturdaysScreen() {
  const t = useStrings();
  // The list carries the organisation's date, which the device's time zone cannot give.
  const query = useScreenQuery(useSession().queries.saturdays.list.queryOptions({ input: {} }));
  if (query.data) return <AddSaturdaysForm today={query.data.today} />;
  return (
    <Screen title={t('add')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
