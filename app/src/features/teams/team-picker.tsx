import ChevronDown from '@lucide/icons/icons/chevron-down';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { type FieldProps, OpenerField } from '../../ui/field.tsx';
import { filterOptions, MIN_SEARCHABLE_COUNT, type Option, OptionSheet } from '../../ui/picker.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useTeamName, useTeams } from './use-teams.ts';

interface TeamPickerProps<OtherValue> {
  /** A team's id, or the value of one of `otherOptions`. */
  value: string | NoInfer<OtherValue> | undefined;
  /** Listed before the teams, such as "No team". */
  otherOptions?: Option<OtherValue>[];
  /** The second line of each team's row. */
  teamDetail?: string;
  onChange: (value: string | NoInfer<OtherValue>) => void;
}

function useSelectedOption<OtherValue>({
  value,
  otherOptions,
  teamDetail,
}: TeamPickerProps<OtherValue>): Option<string | OtherValue> | undefined {
  const otherOption = otherOptions?.find((option) => option.value === value);
  const teamId = !otherOption && typeof value === 'string' ? value : undefined;
  const teamName = useTeamName(teamId);
  return teamId && teamName ? { value: teamId, label: teamName, detail: teamDetail } : otherOption;
}

/** Lets an admin pick any team. The server searches and pages the teams. */
export function TeamPickerSheet<OtherValue = never>(
  props: TeamPickerProps<OtherValue> & { title: string; onClose: () => void },
) {
  const { otherOptions = [], teamDetail, ...sheetProps } = props;
  const [search, setSearch] = useState('');
  const query = useTeams({ search: useDebouncedValue(search.trim()) });
  const unfilteredCount = otherOptions.length + (useTeams().data?.length ?? 0);
  const selectedOption = useSelectedOption(props);

  const options: Option<string | OtherValue>[] = [
    ...filterOptions(otherOptions, search),
    ...(query.data ?? []).map(({ id, name }) => ({ value: id, label: name, detail: teamDetail })),
  ];
  const isSelectionLoaded = options.some((option) => option.value === props.value);
  if (selectedOption && !isSelectionLoaded && search === '') options.unshift(selectedOption);

  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      search={unfilteredCount >= MIN_SEARCHABLE_COUNT ? search : undefined}
      onSearchChange={setSearch}
      hasMore={query.hasNextPage}
      onShowMore={() => void query.fetchNextPage()}
      status={
        !query.isSuccess && (
          <Loaded inset query={query}>
            {() => null}
          </Loaded>
        )
      }
    />
  );
}

export function TeamPickerField<OtherValue = never>({
  label,
  hint,
  error,
  ...pickerProps
}: TeamPickerProps<OtherValue> & FieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = useSelectedOption(pickerProps);
  return (
    <>
      <OpenerField
        {...{ label, hint, error }}
        icon={ChevronDown}
        text={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamPickerSheet {...pickerProps} title={label} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
