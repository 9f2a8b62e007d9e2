import { weeklyShifts } from '@standup/contract/shifts';
import type { WeeklyShift } from '@standup/domain/shift';
import { groupShifts } from '@standup/domain/weekly-shifts';
import Clock from '@lucide/icons/icons/clock';
import { useState } from 'react';
import * as v from 'valibot';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { formatShift } from '../../ui/dates.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { formatWeekdayRange } from '../shifts/weekdays.ts';
import { WeeklyShiftsField } from '../shifts/weekly-shifts-field.tsx';
import { useStrings } from './strings.ts';

const shiftForm = v.object({ shifts: weeklyShifts });

interface Props {
  shifts: WeeklyShift[];
  onChange: (shifts: WeeklyShift[]) => void;
}

function ShiftSheet({ shifts, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useStrings();
  const form = useForm({
    schema: shiftForm,
    initial: { shifts },
    async onSubmit(values) {
      onChange(values.shifts);
      onClose();
    },
  });
  const footer = <Button kind="primary" label={t('done')} onPress={form.submit} />;
  return (
    <Sheet title={t('shift')} onClose={onClose} footer={footer}>
      <WeeklyShiftsField {...form.field('shifts')} />
    </Sheet>
  );
}

/** The weekly shift that every imported person gets. */
export function ShiftRow({ shifts, onChange }: Props) {
  const t = useStrings();
  const [isEditing, setIsEditing] = useState(false);
  const lines = groupShifts(shifts).map(
    (range) => `${formatWeekdayRange(range)}, ${formatShift(range)}`,
  );
  return (
    <>
      <ListRow
        chevron
        title={t('shift')}
        subtitle={lines.join('\n') || t('noShift')}
        leading={<IconTile glyph={Clock} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ShiftSheet shifts={shifts} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
