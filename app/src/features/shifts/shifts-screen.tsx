import { shiftsForm, type ShiftTarget } from '@standup/contract/shifts';
import { DEFAULT_WEEKLY_SHIFTS } from '@standup/domain/weekly-shifts';
import { useState } from 'react';
import { useForm } from '../../data/use-form.ts';
import { Section } from '../../ui/card.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { ShiftTargetField } from './shift-target-field.tsx';
import { useShiftStrings } from './strings.ts';
import { useSaveShifts } from './use-save-shifts.ts';
import { WeeklyShiftsField } from './weekly-shifts-field.tsx';

export function ShiftsScreen() {
  const t = useShiftStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    schema: shiftsForm,
    initial: { target: null as ShiftTarget | null, shifts: DEFAULT_WEEKLY_SHIFTS },
    onSubmit: useSaveShifts(),
  });
  const { target } = form.values;

  function handleSave() {
    if (target && target.kind !== 'people') setIsConfirming(true);
    else form.submit();
  }

  function handleConfirm() {
    setIsConfirming(false);
    form.submit();
  }

  return (
    <Screen
      title={t('title')}
      footer={<FormFooter form={{ ...form, submit: handleSave }} submitLabel={t('setShift')} />}
    >
      <Section title={t('target')}>
        <ShiftTargetField {...form.field('target')} />
      </Section>
      <WeeklyShiftsField {...form.field('shifts')} />
      {isConfirming && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          confirmLabel={t('replace')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
