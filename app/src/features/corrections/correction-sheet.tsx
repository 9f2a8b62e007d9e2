import {
  CORRECTION_STATUSES,
  correctionForm,
  type NewCorrection,
} from '@standup/contract/corrections';
import type { DayDetail } from '@standup/contract/timesheets';
import { getScheduledHours } from '@standup/domain/attendance-totals';
import * as v from 'valibot';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useIdempotentWrite } from '../../data/use-idempotent-write.ts';
import { formatDate } from '../../ui/dates.ts';
import { Field } from '../../ui/field.tsx';
import { FormSheet } from '../../ui/form-sheet.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { useRefreshAttendance } from '../attendance/use-attendance-keys.ts';
import { useStrings } from './strings.ts';

/** Decimal keypads offer a comma in many locales. Empty text gives NaN, which the schema rejects. */
function parseHours(text: string): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

const schema = v.pipe(
  v.looseObject({ status: v.string(), hours: v.string() }),
  v.transform((values): unknown => ({
    ...values,
    hours: values.status === 'present' ? parseHours(values.hours) : 0,
  })),
  correctionForm,
);

export function CorrectionSheet({ day, onClose }: { day: DayDetail; onClose: () => void }) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const { api } = useSession();
  const toast = useToast();
  const refreshAttendance = useRefreshAttendance();
  const correctDay = useIdempotentWrite((correction: NewCorrection, writeId) =>
    api.corrections.correctDay({ ...correction, writeId }),
  );
  const form = useForm({
    schema,
    initial: {
      userId: day.person.id,
      date: day.date,
      status: 'present' as NewCorrection['status'],
      hours: String(day.hours || (day.shift ? getScheduledHours(day.shift, day.leave) : '')),
      reason: '',
    },
    async onSubmit(correction) {
      await correctDay(correction);
      await refreshAttendance();
      onClose();
      toast({ message: t('correctionSaved') });
    },
  });
  const isPresent = form.values.status === 'present';

  return (
    <FormSheet
      title={t('correctTitle', { date: formatDate(day.date) })}
      form={form}
      submitLabel={t('saveCorrection')}
      onClose={onClose}
    >
      <Field label={t('status')} hint={isPresent && day.xp === 0 ? t('noXp') : undefined}>
        <Segmented
          label={t('status')}
          options={CORRECTION_STATUSES.map((value) => ({ value, label: attendance(value) }))}
          {...form.field('status')}
        />
      </Field>
      {isPresent && (
        <TextField label={t('hours')} inputMode="decimal" {...form.textField('hours')} />
      )}
      <TextField
        growing
        label={t('reason')}
        hint={t('reasonHint', { name: day.person.name })}
        {...form.textField('reason')}
      />
    </FormSheet>
  );
}
