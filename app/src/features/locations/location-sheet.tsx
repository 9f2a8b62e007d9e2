import { type Location, type LocationFields, locationForm } from '@standup/contract/locations';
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

/** Edits `location`, or creates a location when it is omitted. */
export function LocationSheet({ location, onClose }: { location?: Location; onClose: () => void }) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const form = useForm({
    schema: locationForm,
    initial: location ?? EMPTY_LOCATION,
    async onSubmit(fields) {
      if (location) {
        const change = await api.locations.update({ id: location.id, ...fields });
        await confirmChange(t('saved'), change);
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
