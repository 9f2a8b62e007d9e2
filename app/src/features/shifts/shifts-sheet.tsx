import { shiftsForm, type ShiftTarget } from '@standup/contract/shifts';
import type { WeeklyShift } from '@standup/domain/shift';
import { DEFAULT_WEEKLY_SHIFTS } from '@standup/domain/weekly-shifts';
import { useForm } from '../../data/use-form.ts';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { Notice } from '../../ui/states.tsx';
import { useShiftStrings } from './strings.ts';
import { useSaveShifts } from './use-save-shifts.ts';
import { WeeklyShiftsField } from './weekly-shifts-field.tsx';

interface Props {
  /** Describes `target` in the title. */
  name: string;
  target: ShiftTarget;
  peopleCount: number;
  currentShifts?: WeeklyShift[];
  onSaved?: () => void;
  onClose: () => void;
}

export function ShiftsSheet({ name, target, peopleCount, currentShifts, onSaved, onClose }: Props) {
  const t = useShiftStrings();
  const saveShifts = useSaveShifts();
  const form = useForm({
    schema: shiftsForm,
    initial: { target, shifts: currentShifts?.length ? currentShifts : DEFAULT_WEEKLY_SHIFTS },
    async onSubmit(input) {
      await saveShifts(input);
      onClose();
      onSaved?.();
    },
  });

  return (
    <FormSheet title={t('shiftFor', { name })} form={form} onClose={onClose}>
      {peopleCount > 1 && <Notice message={t('replacesShifts', { count: peopleCount })} />}
      <WeeklyShiftsField {...form.field('shifts')} />
    </FormSheet>
  );
}
