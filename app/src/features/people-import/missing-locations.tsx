import MapPinPlus from '@lucide/icons/icons/map-pin-plus';
import { useState } from 'react';
import { RowGroup, Section } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { LocationSheet } from '../locations/location-sheet.tsx';
import { useStrings } from './strings.ts';

const MAX_LISTED_LOCATIONS = 10;

/** Adding a location refetches the preview, which removes its name from `names`. */
export function MissingLocations({ names }: { names: string[] }) {
  const t = useStrings();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  if (names.length === 0) return null;

  return (
    <Section title={t('missingLocations')} count={names.length}>
      <RowGroup>
        {names.slice(0, MAX_LISTED_LOCATIONS).map((name) => (
          <ListRow
            key={name}
            chevron
            oneLine
            title={t('addLocation', { name })}
            subtitle={t('addLocationHint')}
            leading={<IconTile glyph={MapPinPlus} tone="accent" />}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </RowGroup>
      {selectedName !== null && (
        <LocationSheet initialName={selectedName} onClose={() => setSelectedName(null)} />
      )}
    </Section>
  );
}
