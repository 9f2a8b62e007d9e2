import ChevronsUpDown from '@lucide/icons/icons/chevrons-up-down';
import { useState } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { PickerSheet } from '../../ui/picker.tsx';
import { useStrings } from './strings.ts';

interface Props {
  teams: { id: string; name: string }[];
  teamId: string;
  onChange: (teamId: string) => void;
}

/** Renders nothing unless there are several teams. */
export function TeamSwitcher({ teams, teamId, onChange }: Props) {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  if (teams.length < 2) return null;
  return (
    <>
      <IconButton label={t('switchTeam')} icon={ChevronsUpDown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={t('switchTeam')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
