import { cancellationForm, type LeaveEntry } from '@standup/contract/leave';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { joinDetails } from '../../ui/bidi.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-pickers.tsx';
import { formatRange } from '../../ui/dates.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useRefreshAttendance } from '../attendance/use-attendance-keys.ts';
import { useLeaveLabel } from '../attendance/use-leave-label.ts';
import { useStrings } from './strings.ts';

interface Props {
  entry: LeaveEntry;
  today: CalendarDate;
  onClose: () => void;
}

export function CancelLeaveSheet({ entry, today, onClose }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const toast = useToast();
  const formatLeave = useLeaveLabel();
  const refreshAttendance = useRefreshAttendance();
  const earliestDate = entry.cancellableFrom ?? entry.from;
  const form = useForm({
    schema: cancellationForm,
    initial: { id: entry.id, from: earliestDate },
    async onSubmit(cancellation) {
      await api.leave.cancel(cancellation);
      await refreshAttendance();
      onClose();
      toast({ message: t('cancelled') });
    },
  });

  const footer = (
    <>
      <Button kind="danger" label={t('cancel')} busy={form.busy} onPress={form.submit} />
      <Button label={t('keep')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('cancelTitle')} onClose={onClose} footer={footer}>
      <Column>
        <Text weight="medium">{formatRange(entry)}</Text>
        <Text preset="secondary" color="textMuted">
          {joinDetails([entry.person.name, formatLeave(entry)])}
        </Text>
      </Column>
      {entry.from !== entry.to && (
        <DateField
          {...form.field('from')}
          label={t('cancelFrom')}
          hint={t('cancelFromHint')}
          today={today}
          allows={(date) => date >= earliestDate && date <= entry.to}
        />
      )}
      {form.values.from < today && entry.part === 'full' && (
        <Notice tone="warning" message={t('pastDaysWarning')} />
      )}
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
    </Sheet>
  );
}
