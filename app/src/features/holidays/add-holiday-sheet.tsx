import { holidayForm, type HolidayYear, type NewHoliday } from '@standup/contract/holidays';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { isSaturday } from '@standup/domain/saturday-pattern';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { DateField } from '../../ui/date-pickers.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { PickerField } from '../../ui/picker.tsx';
import { Notice } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useConfirmCalendarChange } from '../calendar/use-confirm-calendar-change.ts';
import { useStrings } from './strings.ts';

interface Props {
  holidayYear: HolidayYear;
  onClose: () => void;
  onAdded: (holiday: NewHoliday) => void;
}

export function AddHolidaySheet({ holidayYear, onClose, onAdded }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmCalendarChange();
  const { today, lockedThrough, location, locations } = holidayYear;
  const form = useForm({
    schema: holidayForm,
    initial: { name: '', date: null as CalendarDate | null, locationId: location?.id ?? null },
    async onSubmit(holiday) {
      await confirmChange(t('added'), await api.holidays.add(holiday));
      onClose();
      onAdded(holiday);
    },
  });
  const { date } = form.values;
  const locationOptions = [
    { value: null, label: t('everyone') },
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormSheet title={t('add')} form={form} onClose={onClose}>
      <TextField autoFocus label={t('name')} autoCapitalize="words" {...form.textField('name')} />
      <DateField
        label={t('date')}
        today={today}
        allows={(candidate) => lockedThrough === null || candidate > lockedThrough}
        {...form.field('date')}
      />
      {locations.length > 0 && (
        <PickerField
          label={t('appliesTo')}
          options={locationOptions}
          {...form.field('locationId')}
        />
      )}
      {date !== null && date < today && <Notice tone="warning" message={t('pastDateNotice')} />}
      {date !== null && date >= today && isSaturday(date) && (
        <Notice message={t('saturdayNotice')} />
      )}
    </FormSheet>
  );
}
