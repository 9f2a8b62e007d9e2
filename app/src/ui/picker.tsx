import { searchKey } from '@standup/domain/search-key';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Button } from './button.tsx';
import { type FieldProps, OpenerField } from './field.tsx';
import { Icon } from './icon.tsx';
import { ListRow } from './list-row.tsx';
import { RadioGroup } from './radio-group.tsx';
import { Sheet } from './sheet.tsx';
import { Column } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { SearchField } from './text-field.tsx';
import { Text } from './text.tsx';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface PickerProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface PickerSheetProps<Value> extends PickerProps<Value> {
  title: string;
  onClose: () => void;
}

interface OptionSheetProps<Value> extends PickerSheetProps<Value> {
  /** Undefined hides the search field. */
  search: string | undefined;
  onSearchChange: (search: string) => void;
  hasMore: boolean;
  onShowMore: () => void;
  /** The loading or error state, while `options` is incomplete. */
  status?: ReactNode;
}

export const MIN_SEARCHABLE_COUNT = 9;
const PAGE_SIZE = 40;

export function filterOptions<Value>(options: readonly Option<Value>[], search: string) {
  const query = searchKey(search.trim());
  return options.filter(({ label, detail = '' }) =>
    searchKey(`${label} ${detail}`).includes(query),
  );
}

/** Shows `options` as given. The caller searches and pages them. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, value, search, hasMore, status, onChange, onClose } = props;
  const t = useUiStrings();

  function selectOption(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  function selectOnlyMatch() {
    // `options` from the server can still belong to an earlier search.
    const [option, ...otherMatches] = filterOptions(options, search ?? '');
    if (option && otherMatches.length === 0 && !hasMore) selectOption(option);
  }

  const header = search !== undefined && (
    <SearchField
      label={t('search')}
      value={search}
      onChange={props.onSearchChange}
      onSubmitEditing={selectOnlyMatch}
      autoFocus
    />
  );

  return (
    <Sheet title={title} onClose={onClose} header={header} flush fixedHeight={!!header}>
      <RadioGroup label={title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.detail}
            trailing={option.value === value && <Icon glyph={Check} color="accent" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </RadioGroup>
      {status}
      {hasMore && <Button kind="quiet" label={t('showMore')} onPress={props.onShowMore} />}
      {options.length === 0 && !status && (
        <Column padding={24}>
          <Text color="textMuted" center>
            {t('noMatches')}
          </Text>
        </Column>
      )}
    </Sheet>
  );
}

/** Searches and pages `options` on the device. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  const { options, value } = props;
  const [search, setSearch] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = filterOptions(options, search);
  // In a list of more than one page, the selected option comes first so that it is always visible.
  if (matches.length > PAGE_SIZE)
    matches.sort((first, second) => Number(second.value === value) - Number(first.value === value));

  return (
    <OptionSheet
      {...props}
      options={matches.slice(0, visibleCount)}
      search={options.length >= MIN_SEARCHABLE_COUNT ? search : undefined}
      onSearchChange={setSearch}
      hasMore={matches.length > visibleCount}
      onShowMore={() => setVisibleCount(visibleCount + PAGE_SIZE)}
    />
  );
}

export function PickerField<Value>({
  options,
  value,
  onChange,
  ...field
}: PickerProps<Value> & FieldProps & { placeholder?: string; disabled?: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <OpenerField
        {...field}
        icon={ChevronDown}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
