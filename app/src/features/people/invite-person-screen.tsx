import { inviteForm, type Person } from '@standup/contract/people';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { WeeklyShift } from '@standup/domain/shift';
import { DEFAULT_WEEKLY_SHIFTS } from '@standup/domain/weekly-shifts';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { DateField } from '../../ui/date-pickers.tsx';
import { FormDialog } from '../../ui/form-sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { useToday } from '../home/use-today.ts';
import { SetupLinkSheet } from '../invitations/setup-link-sheet.tsx';
import { WeeklyShiftsField } from '../shifts/weekly-shifts-field.tsx';
import { PersonFormFields, type PersonValues } from './person-form-fields.tsx';
import { usePeopleStrings } from './strings.ts';

interface InviteValues extends PersonValues {
  /** Undefined means today in the invitee's time zone. */
  startDate: CalendarDate | undefined;
  shifts: WeeklyShift[];
}

export function InvitePersonScreen() {
  const t = usePeopleStrings();
  const { api } = useSession();
  const { goBack } = useNavigator();
  const confirmChange = useConfirmChange();
  const today = useToday().data?.localDate;
  const [{ team = null, location = null }] = useParams('InvitePerson');
  const [unreachablePerson, setUnreachablePerson] = useState<Person | null>(null);
  const initial: InviteValues = {
    name: '',
    email: '',
    phone: '',
    role: 'member',
    teamId: team,
    locationId: location,
    employeeId: '',
    startDate: undefined,
    shifts: DEFAULT_WEEKLY_SHIFTS,
  };
  const form = useForm({
    schema: inviteForm,
    initial,
    async onSubmit(invitee) {
      const { isInvitationQueued, ...person } = await api.people.invite(invitee);
      if (isInvitationQueued) goBack();
      else setUnreachablePerson(person);
      await confirmChange(
        t(isInvitationQueued ? 'invited' : 'invitedWithoutMessage', { name: person.name }),
      );
    },
  });

  if (unreachablePerson) {
    return (
      <SetupLinkSheet
        userId={unreachablePerson.id}
        name={unreachablePerson.name}
        onClose={goBack}
      />
    );
  }

  return (
    <FormDialog
      title={t('inviteTitle')}
      submitLabel={t('sendInvitation')}
      form={form}
      onClose={goBack}
    >
      <Column gap={16}>
        <PersonFormFields form={form} />
        {today !== undefined && (
          <DateField
            {...form.field('startDate')}
            value={form.values.startDate ?? null}
            label={t('startDate')}
            placeholder={t('today')}
            today={today}
          />
        )}
        <WeeklyShiftsField {...form.field('shifts')} />
      </Column>
    </FormDialog>
  );
}
