import { leaveForm, type NewLeave } from '@standup/contract/leave';
import type { CalendarDate } from '@standup/domain/calendar-date';
import {
  LEAVE_KINDS,
  LEAVE_PARTS,
  type LeaveKind,
  type LeavePart,
} from '@standup/domain/vocabulary';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useIdempotentWrite } from '../../data/use-idempotent-write.ts';
import { useMe } from '../../data/use-me.ts';
import { isAdmin } from '../../navigation/feature.ts';
import { DateField } from '../../ui/date-pickers.tsx';
import { Field } from '../../ui/field.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useRefreshAttendance } from '../attendance/use-attendance-keys.ts';
import { PersonPickerField, type PickedPerson } from '../people/person-picker-field.tsx';
import { useStrings } from './strings.ts';

interface Props {
  /** Null makes the user pick one, from `teamId` if that is given. */
  person: PickedPerson | null;
  teamId?: string;
  /** The initial first and last day. */
  date: CalendarDate;
  today: CalendarDate;
  onClose: () => void;
}

export function LeaveSheet({ person, teamId, date, today, onClose }: Props) {
  const t = useStrings();
  const me = useMe();
  const { api } = useSession();
  const toast = useToast();
  const refreshAttendance = useRefreshAttendance();
  const enterLeave = useIdempotentWrite((leave: NewLeave, id) => api.leave.enter({ ...leave, id }));
  const form = useForm({
    schema: leaveForm,
    initial: {
      person,
      userId: person?.id ?? null,
      kind: 'annual' as LeaveKind,
      part: 'full' as LeavePart,
      from: date,
      to: date,
    },
    async onSubmit(leave) {
      await enterLeave(leave);
      await refreshAttendance();
      onClose();
      toast({ message: t('saved') });
    },
  });
  const { userId, part, from, to } = form.values;
  const isWholeDays = part === 'full';
  const canBackdate = userId !== me.id || isAdmin(me);

  return (
    <FormSheet title={t('enterLeave')} form={form} submitLabel={t('save')} onClose={onClose}>
      {person?.id !== me.id && (
        <PersonPickerField
          label={t('person')}
          teamId={teamId}
          value={form.values.person}
          error={form.field('userId').error}
          onChange={(picked) => form.set({ person: picked, userId: picked.id })}
        />
      )}
      <Field label={t('kind')}>
        <Segmented
          label={t('kind')}
          options={LEAVE_KINDS.map((value) => ({ value, label: t(value) }))}
          {...form.field('kind')}
        />
      </Field>
      <Field label={t('part')} hint={t(`${part}Hint`)}>
        <Segmented
          label={t('part')}
          options={LEAVE_PARTS.map((value) => ({ value, label: t(value) }))}
          value={part}
          onChange={(nextPart) => form.set({ part: nextPart, to: nextPart === 'full' ? to : from })}
        />
      </Field>
      <DateField
        {...form.field('from')}
        label={t(isWholeDays ? 'firstDay' : 'date')}
        today={today}
        allows={(candidate) => canBackdate || candidate >= today}
        onChange={(nextFrom) =>
          form.set({ from: nextFrom, to: to === from || to < nextFrom ? nextFrom : to })
        }
      />
      {isWholeDays && (
        <DateField
          {...form.field('to')}
          label={t('lastDay')}
          today={today}
          allows={(candidate) => candidate >= from}
        />
      )}
    </FormSheet>
  );
}
