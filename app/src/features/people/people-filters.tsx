import type { PeopleFilter } from '@standup/contract/people';
import ListFilter from '@lucide/icons/icons/list-filter';
import MapPin from '@lucide/icons/icons/map-pin';
import Users from '@lucide/icons/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useParams } from '../../navigation/hooks.ts';
import { Chip } from '../../ui/chip.tsx';
import type { Glyph } from '../../ui/icon.tsx';
import { type Option, PickerSheet } from '../../ui/picker.tsx';
import { Row } from '../../ui/stack.tsx';
import { useLocationOptions } from '../admin/use-location-options.ts';
import { TeamPickerSheet } from '../teams/team-picker.tsx';
import { useTeamName } from '../teams/use-teams.ts';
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

interface FilterLabels {
  label: string;
  /** The label of the option that clears the filter. */
  clearLabel: string;
  icon: Glyph;
}

interface FilterValue {
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

interface FilterChipProps extends FilterLabels {
  isActive: boolean;
  selectedLabel: string | undefined;
  renderSheet: (onClose: () => void) => ReactNode;
}

function FilterChip(props: FilterChipProps) {
  const { label, clearLabel, icon, isActive, selectedLabel, renderSheet } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={selectedLabel ?? label}
        aria-label={`${label}: ${selectedLabel ?? clearLabel}`}
        tone={isActive ? 'accent' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

function OptionFilter(props: FilterLabels & FilterValue & { options: Option<string>[] }) {
  const { options, value, onChange, ...labels } = props;
  return (
    <FilterChip
      {...labels}
      isActive={!!value}
      selectedLabel={options.find((option) => option.value === value)?.label}
      renderSheet={(onClose) => (
        <PickerSheet
          title={labels.label}
          options={[{ value: undefined, label: labels.clearLabel }, ...options]}
          {...{ value, onChange, onClose }}
        />
      )}
    />
  );
}

function TeamFilter({ value, onChange, ...labels }: FilterLabels & FilterValue) {
  const teamName = useTeamName(value);
  return (
    <FilterChip
      {...labels}
      isActive={!!value}
      selectedLabel={teamName}
      renderSheet={(onClose) => (
        <TeamPickerSheet
          title={labels.label}
          otherOptions={[{ value: undefined, label: labels.clearLabel }]}
          {...{ value, onChange, onClose }}
        />
      )}
    />
  );
}

export function PeopleFilters() {
  const t = usePeopleStrings();
  const [params, setParams] = useParams('People');
  const locationOptions = useLocationOptions();
  return (
    <Row wrap gap={4} style={styles.filters}>
      <OptionFilter
        label={t('show')}
        clearLabel={t('active')}
        icon={ListFilter}
        options={PRESETS.map(({ value, label }) => ({ value, label: t(label) }))}
        value={params.show}
        onChange={(show) => setParams({ show })}
      />
      <TeamFilter
        label={t('team')}
        clearLabel={t('allTeams')}
        icon={Users}
        value={params.team}
        onChange={(team) => setParams({ team })}
      />
      {locationOptions.length > 0 && (
        <OptionFilter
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
