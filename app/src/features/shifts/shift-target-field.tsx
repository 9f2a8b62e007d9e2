import type { ShiftTarget } from '@standup/contract/shifts';
import { useState } from 'react';
import { PickerField } from '../../ui/picker.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Column } from '../../ui/stack.tsx';
import { useLocationOptions } from '../admin/use-location-options.ts';
import { PersonPickerField, type PickedPerson } from '../people/person-picker-field.tsx';
import { TeamPickerField } from '../teams/team-picker.tsx';
import { useShiftStrings } from './strings.ts';

const TARGET_KINDS = ['people', 'team', 'location', 'organisation'] as const;

interface Props {
  value: ShiftTarget | null;
  error?: string;
  onChange: (target: ShiftTarget | null) => void;
}

export function ShiftTargetField({ value: target, error, onChange }: Props) {
  const t = useShiftStrings();
  const locationOptions = useLocationOptions();
  const [kind, setKind] = useState<ShiftTarget['kind']>('team');
  const [person, setPerson] = useState<PickedPerson | null>(null);
  const kinds = TARGET_KINDS.filter((value) => value !== 'location' || locationOptions.length > 0);

  function handleKindChange(newKind: ShiftTarget['kind']) {
    setKind(newKind);
    setPerson(null);
    onChange(newKind === 'organisation' ? { kind: newKind } : null);
  }

  function handlePersonChange(newPerson: PickedPerson) {
    setPerson(newPerson);
    onChange({ kind: 'people', userIds: [newPerson.id] });
  }

  return (
    <Column gap={16}>
      <Segmented
        label={t('target')}
        options={kinds.map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={handleKindChange}
      />
      {kind === 'people' && (
        <PersonPickerField
          label={t(kind)}
          error={error}
          value={person}
          onChange={handlePersonChange}
        />
      )}
      {kind === 'team' && (
        <TeamPickerField
          label={t(kind)}
          error={error}
          value={target?.kind === kind ? target.teamId : undefined}
          onChange={(teamId) => onChange({ kind, teamId })}
        />
      )}
      {kind === 'location' && (
        <PickerField
          label={t(kind)}
          error={error}
          options={locationOptions}
          value={target?.kind === kind ? target.locationId : undefined}
          onChange={(locationId) => onChange({ kind, locationId })}
        />
      )}
    </Column>
  );
}
