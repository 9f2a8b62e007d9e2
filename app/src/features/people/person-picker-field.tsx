import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Search from '@lucide/icons/icons/search';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { Button } from '../../ui/button.tsx';
import { type FieldProps, OpenerField } from '../../ui/field.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useUiStrings } from '../../ui/strings.ts';
import { SearchField } from '../../ui/text-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { usePeopleStrings } from './strings.ts';
import { usePeople } from './use-people.ts';

export interface PickedPerson {
  id: string;
  name: string;
}

interface Props extends FieldProps {
  value: PickedPerson | null;
  placeholder?: string;
  /** Limits the choice to one team's members. */
  teamId?: string;
  /** Lists this team's members until something is searched for. */
  suggestedTeamId?: string;
  onChange: (person: PickedPerson) => void;
  /** Adds a button that clears the value, labelled with `placeholder`. */
  onClear?: () => void;
}

export function PersonPickerSheet({
  label,
  value,
  placeholder,
  teamId,
  suggestedTeamId,
  onChange,
  onClear,
  onClose,
}: Props & { onClose: () => void }) {
  const t = usePeopleStrings();
  const ui = useUiStrings();
  const [search, setSearch] = useState('');
  const searchText = useDebouncedValue(search.trim());
  const defaultTeamId = searchText === '' ? suggestedTeamId : undefined;
  const query = usePeople({ search: searchText, teamId: teamId ?? defaultTeamId });

  function handleSelect(person: PickedPerson | null) {
    onClose();
    if (person) onChange(person);
    else onClear?.();
  }

  return (
    <Sheet
      flush
      fixedHeight
      title={label}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          label={t(suggestedTeamId ? 'searchEveryone' : 'searchPeople')}
          value={search}
          onChange={setSearch}
        />
      }
      footer={
        onClear &&
        value && <Button label={placeholder ?? ui('clear')} onPress={() => handleSelect(null)} />
      }
    >
      <Loaded query={query}>
        {(people) => (
          <RadioGroup label={label}>
            {people.map(({ id, name, team, email }) => (
              <ListRow
                key={id}
                oneLine
                role="radio"
                aria-checked={id === value?.id}
                title={name}
                subtitle={joinDetails([team?.name, email])}
                leading={<Avatar name={name} />}
                trailing={id === value?.id && <Icon glyph={Check} color="accent" />}
                onPress={() => handleSelect({ id, name })}
              />
            ))}
          </RadioGroup>
        )}
      </Loaded>
      {query.data?.length === 0 && <EmptyState icon={Search} message={t('noMatches')} />}
      {query.hasNextPage && (
        <Button
          kind="quiet"
          label={t('showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

/** Picks an active person by searching the server: anyone for an admin, else one's led teams. */
export function PersonPickerField(props: Props) {
  const { label, hint, error, placeholder, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <OpenerField
        {...{ label, hint, error, placeholder }}
        icon={ChevronDown}
        text={value?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PersonPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
