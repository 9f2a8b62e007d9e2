import { type Team, teamForm } from '@standup/contract/teams';
import { getChangedFields } from '@standup/domain/changed-fields';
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
  const [initialFields] = useState({ name: team?.name ?? '', leadId: team?.lead?.id ?? null });
  const form = useForm({
    schema: teamForm,
    initial: initialFields,
    async onSubmit(fields) {
      if (team) await api.teams.update({ id: team.id, ...getChangedFields(initialFields, fields) });
      else await api.teams.create(fields);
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
        suggestedTeamId={team?.memberCount ? team.id : undefined}
        value={lead}
        onChange={handleLeadChange}
        onClear={() => handleLeadChange(null)}
      />
    </FormSheet>
  );
}
