import { getPersonFields, type Person, personForm } from '@standup/contract/people';
import { getChangedFields } from '@standup/domain/changed-fields';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { DateField } from '../../ui/date-pickers.tsx';
import { DialogFrame } from '../../ui/dialog-frame.tsx';
import { FormDialog } from '../../ui/form-sheet.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { PersonFormFields } from './person-form-fields.tsx';
import { usePeopleStrings } from './strings.ts';

function EditPersonForm({ person, onClose }: { person: Person; onClose: () => void }) {
  const t = usePeopleStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const [initialFields] = useState(getPersonFields(person));
  const form = useForm({
    schema: personForm,
    initial: {
      ...initialFields,
      email: person.email ?? '',
      phone: person.phone ?? '',
      employeeId: person.employeeId ?? '',
    },
    async onSubmit(fields) {
      // Sending only the edited fields preserves another admin's concurrent edits.
      const changes = getChangedFields(initialFields, fields);
      const scheduleChange = await api.people.update({ id: person.id, ...changes });
      onClose();
      await confirmChange(t('saved'), scheduleChange);
    },
  });

  return (
    <FormDialog title={t('editTitle')} form={form} onClose={onClose}>
      <Column gap={16}>
        <PersonFormFields form={form} person={person} />
        <DateField label={t('startDate')} today={person.today} {...form.field('startDate')} />
        <DateField
          label={t('lastDay')}
          hint={person.active ? t('lastDayHint') : undefined}
          placeholder={t('notSet')}
          today={person.today}
          onClear={() => form.set({ lastDay: null })}
          {...form.field('lastDay')}
        />
      </Column>
    </FormDialog>
  );
}

export function EditPersonScreen() {
  const t = usePeopleStrings();
  const { goBack } = useNavigator();
  const [{ id }] = useParams('EditPerson');
  const query = useScreenQuery(useSession().queries.people.get.queryOptions({ input: { id } }));
  if (query.data) return <EditPersonForm key={id} person={query.data} onClose={goBack} />;
  return (
    <DialogFrame label={t('editTitle')} onClose={goBack}>
      <Screen title={t('editTitle')} onClose={goBack}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    </DialogFrame>
  );
}
