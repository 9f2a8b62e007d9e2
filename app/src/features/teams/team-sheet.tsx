import { type Team, teamForm } from '@standup/contract/teams';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { PersonPickerField, type PickedPerson } from '../people/person-picker-field.tsx';
import { useStrings } from './strings.ts';

/** Edits `team`, or creates a team when it is omitted. */
export function TeamSheet({ team, onClose }: { team?: Team; onClose: () => void }) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmChange();
  const [lead, setLead] = useState(team?.lead ?? null);
  const form = useForm({
    schema: teamForm,
    initial: { name: team?.name ?? '', leadId: lead?.id ?? null },
    async onSubmit(fields) {
      await (team ? api.teams.update({ id: team.id, ...fields }) : api.teams.create(fields));
      onClose();
      await confirmChange(team ? t('saved') : t('created', { name: fields.name }));
    },
  });

  function handleLeadChange(person: PickedPerson | null) {
    setLead(person);
    form.set({ leadId: person?.id ?? null });
  }

  return (
    <FormSheet
      title={t(team ? 'editTitle' : 'add')}
      submitLabel={team ? undefined : t('create')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('name')}
        autoFocus={!team}
        onSubmitEditing={form.submit}
        {...form.textField('name')}
      />
      <PersonPickerField
        label={t('lead')}
        hint={t('leadHint')}
        placeholder={t('noLead')}
        error={form.field('leadId').error}
        value={lead}
        onChange={handleLeadChange}
        onClear={() => handleLeadChange(null)}
      />
    </FormSheet>
  );
}
