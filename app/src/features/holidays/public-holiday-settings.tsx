import type { HolidayYear } from '@standup/contract/holidays';
import { regionalSettings } from '@standup/contract/organisation';
import { getYear } from '@standup/domain/calendar-year';
import Globe from '@lucide/icons/icons/globe';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useState } from 'react';
import * as v from 'valibot';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { RowGroup } from '../../ui/card.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { HolidayCalendarFields } from './holiday-calendar-fields.tsx';
import { useStrings } from './strings.ts';

const calendarForm = v.omit(regionalSettings, ['timezone']);

interface Props {
  holidayYear: HolidayYear;
}

function CalendarSheet({ holidayYear, onClose }: Props & { onClose: () => void }) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const { location, locations, holidayCountry, holidayRegion } = holidayYear;
  const form = useForm({
    schema: calendarForm,
    initial: { holidayCountry, holidayRegion },
    async onSubmit(calendar) {
      const change = location
        ? await api.locations.update({ id: location.id, ...calendar })
        : await api.organisation.update(calendar);
      await confirmChange(t('calendarSaved'), change);
      onClose();
    },
  });

  return (
    <FormSheet title={t('publicHolidays')} form={form} onClose={onClose}>
      {locations.length > 0 && (
        <Text color="textMuted">
          {location ? t('forLocation', { location: location.name }) : t('forOrganisation')}
        </Text>
      )}
      <HolidayCalendarFields value={form.values} onChange={form.set} />
    </FormSheet>
  );
}

/** The selected country and region, with warnings about holidays that they lack. */
export function PublicHolidaySettings({ holidayYear }: Props) {
  const t = useStrings();
  const [isEditing, setIsEditing] = useState(false);
  const { year, today, calendarName, isRegionMissing, yearsWithoutData } = holidayYear;
  const isNotLoadedYet =
    calendarName !== null && year > getYear(today) + 1 && !yearsWithoutData.includes(year);

  return (
    <Column gap={8}>
      <RowGroup>
        <ListRow
          chevron
          title={t('publicHolidays')}
          subtitle={calendarName ?? t('chooseCountry')}
          leading={<IconTile glyph={Globe} size={44} />}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isRegionMissing && (
        <Notice tone="warning" icon={TriangleAlert} message={t('regionNeeded')} />
      )}
      {yearsWithoutData.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('noData', { calendar: calendarName, years: yearsWithoutData.join(', ') })}
        />
      )}
      {isNotLoadedYet && <Notice message={t('notLoadedYet', { year, loadYear: year - 1 })} />}
      {isEditing && <CalendarSheet holidayYear={holidayYear} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}
