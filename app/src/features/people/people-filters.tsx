import type { PeopleFilter } from '@standup/contract/people';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useParams } from '../../navigation/hooks.ts';
import { Chip } from '../../ui/chip.tsx';
import type { Glyph } from '../../ui/icon.tsx';
import { type Option, PickerSheet } from '../../ui/picker.tsx';
import { Row } from '../../ui/stack.tsx';
import { useGroupOptions } from '../admin/use-group-options.ts';
import { usePeopleStrings } from './strings.ts';

/** The values of the `show` parameter. */
const PRESETS = [
  { value: 'members', label: 'members', filter: { role: 'member' } },
  { value: 'leads', label: 'leads', filter: { role: 'lead' } },
  { value: 'admins', label: 'admins', filter: { role: 'admin' } },
  { value: 'no-shift', label: 'noShift', filter: { missing: 'shift' } },
  { value: 'no-team', label: 'noTeam', filter: { missing: 'team' } },
  { value: 'past-last-day', label: 'pastLastDay', filter: { status: 'past-last-day' } },
  { value: 'deactivated', label: 'deactivated', filter: { status: 'deactivated' } },
] as const;

/** The filter that the People screen's parameters describe. */
export function usePeopleFilter(): Partial<PeopleFilter> {
  const [{ show, team, location }] = useParams('People');
  const preset = PRESETS.find(({ value }) => value === show);
  return { ...preset?.filter, teamId: team, locationId: location };
}

interface FilterChipProps {
  label: string;
  /** The label of the option that clears the filter. */
  clearLabel: string;
  icon: Glyph;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterChip({ label, clearLabel, icon, options, value, onChange }: FilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        icon={icon}
        label={selectedLabel ?? label}
        aria-label={`${label}: ${selectedLabel ?? clearLabel}`}
        tone={value ? 'accent' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={[{ value: undefined, label: clearLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PeopleFilters() {
  const t = usePeopleStrings();
  const [params, setParams] = useParams('People');
  const { teamOptions, locationOptions } = useGroupOptions();
  return (
    <Row wrap gap={4} style={styles.filters}>
      <FilterChip
        label={t('show')}
        clearLabel={t('active')}
        icon={ListFilter}
        options={PRESETS.map(({ value, label }) => ({ value, label: t(label) }))}
        value={params.show}
        onChange={(show) => setParams({ show })}
      />
      <FilterChip
        label={t('team')}
        clearLabel={t('allTeams')}
        icon={Users}
        options={teamOptions}
        value={params.team}
        onChange={(team) => setParams({ team })}
      />
      {locationOptions.length > 0 && (
        <FilterChip
          label={t('location')}
          clearLabel={t('allLocations')}
          icon={MapPin}
          options={locationOptions}
          value={params.location}
          onChange={(location) => setParams({ location })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ filters: { rowGap: 0 } });
