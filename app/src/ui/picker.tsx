import { searchKey } from '@standup/domain/search-key';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from './button.tsx';
import { type FieldProps, OpenerField } from './field.tsx';
import { Icon } from './icon.tsx';
import { ListRow } from './list-row.tsx';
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

const SEARCHABLE_FROM = 9;
const PAGE_SIZE = 40;

export function PickerSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerProps<Value> & { title: string; onClose: () => void }) {
  const t = useUiStrings();
  const [search, setSearch] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = searchKey(search.trim());
  const matches = options.filter(({ label, detail = '' }) =>
    searchKey(`${label} ${detail}`).includes(query),
  );
  // In a list of more than one page, the selected option comes first so that it is always visible.
  if (matches.length > PAGE_SIZE)
    matches.sort((first, second) => Number(second.value === value) - Number(first.value === value));
  const header = options.length >= SEARCHABLE_FROM && (
    <SearchField label={t('search')} value={search} onChange={setSearch} autoFocus />
  );

  return (
    <Sheet title={title} onClose={onClose} header={header} flush>
      <Column role="radiogroup" aria-label={title}>
        {matches.slice(0, visibleCount).map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.detail}
            trailing={option.value === value && <Icon glyph={Check} color="accent" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
      {matches.length > visibleCount && (
        <Button
          kind="quiet"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {matches.length === 0 && (
        <Column padding={24}>
          <Text color="textMuted" center>
            {t('noMatches')}
          </Text>
        </Column>
      )}
    </Sheet>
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
