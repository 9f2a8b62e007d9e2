import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { Chip } from '../../ui/chip.tsx';
import { PersonPickerSheet } from '../people/person-picker-field.tsx';
import { useStrings } from './strings.ts';

interface Props {
  label: string;
  personId: string | undefined;
  onChange: (personId: string | undefined) => void;
}

export function PersonFilterChip({ label, personId, onChange }: Props) {
  const t = useStrings();
  const { people } = useSession().queries;
  const [isOpen, setIsOpen] = useState(false);
  const { data: person = null } = useQuery(
    people.get.queryOptions({ input: personId ? { id: personId } : skipToken }),
  );
  const selectedName = personId ? (person?.name ?? '…') : t('anyone');

  return (
    <>
      <Chip
        label={`${label}: ${selectedName}`}
        tone={personId ? 'accent' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPickerSheet
          label={label}
          placeholder={t('anyone')}
          value={person}
          onChange={({ id }) => onChange(id)}
          onClear={() => onChange(undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
