import type { Person, PersonFields } from '@standup/contract/people';
import { ROLES } from '@standup/domain/vocabulary';
import type { useForm } from '../../data/use-form.ts';
import { useMe } from '../../data/use-me.ts';
import { Field } from '../../ui/field.tsx';
import { PickerField } from '../../ui/picker.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useLocationOptions } from '../admin/use-location-options.ts';
import { TeamPickerField } from '../teams/team-picker.tsx';
import { useTeam } from '../teams/use-teams.ts';
import { usePeopleStrings } from './strings.ts';

export type PersonValues = Pick<PersonFields, 'role' | 'teamId' | 'locationId'> &
  Record<'name' | 'email' | 'phone' | 'employeeId', string>;

interface Props {
  form: Pick<ReturnType<typeof useForm<PersonValues, unknown>>, 'values' | 'field' | 'textField'>;
  /** The stored record. Omitted for an invitation. */
  person?: Person;
}

/** The fields that the invitation and the edit form share. */
export function PersonFormFields({ form, person }: Props) {
  const t = usePeopleStrings();
  const locationOptions = useLocationOptions();
  const isOwnAccount = useMe().id === person?.id;
  const { role, teamId } = form.values;
  const team = useTeam(teamId);

  function getRoleHint(): string {
    const ledTeamNames = person?.ledTeams.map(({ name }) => name) ?? [];
    if (isOwnAccount && role !== 'admin') return t('losesAdmin');
    if (role === 'member' && ledTeamNames.length > 0) {
      return t('stopsLeading', { teams: ledTeamNames.join(', ') });
    }
    if (ledTeamNames.length > 0 && teamId !== (person?.team?.id ?? null)) {
      return t('keepsLeading', { teams: ledTeamNames.join(', ') });
    }
    if (role === 'lead' && ledTeamNames.length === 0 && team?.lead) {
      return t('replacesLead', { lead: team.lead.name, team: team.name });
    }
    return t(`${role}Hint`);
  }

  function getAddressHint(field: 'email' | 'phone'): string | undefined {
    const isChanged = person && (person[field] ?? '') !== form.values[field];
    return isChanged ? t('addressChangeHint') : undefined;
  }

  return (
    <>
      <TextField
        label={t('name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...form.textField('name')}
      />
      <TextField
        label={t('email')}
        hint={getAddressHint('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.textField('email')}
      />
      <TextField
        label={t('phone')}
        hint={getAddressHint('phone') ?? t('phoneHint')}
        placeholder={t('phoneExample')}
        inputMode="tel"
        autoComplete="off"
        {...form.textField('phone')}
      />
      <TeamPickerField
        label={t('team')}
        otherOptions={[{ value: null, label: t('noTeam') }]}
        {...form.field('teamId')}
      />
      {locationOptions.length > 0 && (
        <PickerField
          label={t('location')}
          options={[{ value: null, label: t('noLocation') }, ...locationOptions]}
          {...form.field('locationId')}
        />
      )}
      <Field label={t('role')} hint={getRoleHint()}>
        <Segmented
          label={t('role')}
          options={ROLES.map((value) => ({ value, label: t(value) }))}
          {...form.field('role')}
        />
      </Field>
      <TextField
        label={t('employeeId')}
        placeholder={t('optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.textField('employeeId')}
      />
    </>
  );
}
