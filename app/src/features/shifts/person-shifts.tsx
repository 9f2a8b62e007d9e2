import type { Person } from '@standup/contract/people';
import { groupShifts } from '@standup/domain/weekly-shifts';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { formatShift } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/states.tsx';
import { DetailRow } from '../admin/detail-row.tsx';
import { ShiftsSheet } from './shifts-sheet.tsx';
import { useShiftStrings } from './strings.ts';
import { formatWeekdayRange } from './weekdays.ts';

export function PersonShifts({ person: { id, name, shifts } }: { person: Person }) {
  const t = useShiftStrings();
  const isOnline = useOnline();
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);

  return (
    <Section title={t('weeklyShift')}>
      {shifts.length === 0 ? (
        <Notice tone="warning" icon={TriangleAlert} message={t('noShift')}>
          <Button
            small
            ground="surface"
            label={t('setShift')}
            disabled={!isOnline}
            onPress={openEditor}
          />
        </Notice>
      ) : (
        <RowGroup>
          {groupShifts(shifts).map((range) => (
            <DetailRow
              key={range.firstWeekday}
              label={formatWeekdayRange(range)}
              value={formatShift(range)}
            />
          ))}
          <ListRow
            title={t('change')}
            titleColor="accent"
            disabled={!isOnline}
            onPress={openEditor}
          />
        </RowGroup>
      )}
      {isEditing && (
        <ShiftsSheet
          name={name}
          target={{ kind: 'people', userIds: [id] }}
          peopleCount={1}
          currentShifts={shifts}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
