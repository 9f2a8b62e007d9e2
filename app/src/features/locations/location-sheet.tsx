import { type Location, type LocationFields, locationForm } from '@standup/contract/locations';
import { getChangedFields } from '@standup/domain/changed-fields';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { HolidayCalendarFields } from '../holidays/holiday-calendar-fields.tsx';
import { TimeZoneField } from '../organisation/time-zone-field.tsx';
import { useStrings } from './strings.ts';

const EMPTY_LOCATION: LocationFields = {
  name: '',
  timezone: '',
  holidayCountry: null,
  holidayRegion: null,
};

interface Props {
  /** The location to edit. Omitted to create one. */
  location?: Location;
  initialName?: string;
  onClose: () => void;
}

export function LocationSheet({ location, initialName = '', onClose }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const [initialFields] = useState(location ?? { ...EMPTY_LOCATION, name: initialName });
  const form = useForm({
    schema: locationForm,
    initial: initialFields,
    async onSubmit(fields) {
      if (location) {
        const changes = getChangedFields(initialFields, fields);
        const scheduleChange = await api.locations.update({ id: location.id, ...changes });
        await confirmChange(t('saved'), scheduleChange);
      } else {
        const { name } = await api.locations.create(fields);
        await confirmChange(t('created', { name }));
      }
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(location ? 'editTitle' : 'add')}
      submitLabel={location ? undefined : t('create')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('name')} autoFocus={!location} {...form.textField('name')} />
      <TimeZoneField {...form.field('timezone')} />
      <HolidayCalendarFields value={form.values} onChange={form.set} />
    </FormSheet>
  );
}
