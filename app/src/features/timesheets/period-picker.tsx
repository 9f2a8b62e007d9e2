import { createRangeSchema } from '@standup/contract/timesheets';
import {
  type CalendarDate,
  type DateRange,
  isWithin,
  monthOf,
  weekOf,
} from '@standup/domain/calendar-date';
import {
  getAdjacentPeriod,
  getPeriodKind,
  PERIOD_KINDS,
  type PeriodKind,
} from '@standup/domain/period';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import { useState } from 'react';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-pickers.tsx';
import { formatDate, formatRange } from '../../ui/dates.ts';
import { Segmented } from '../../ui/segmented.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { FilterItem } from '../attendance/filter-bar.tsx';
import { useStrings } from './strings.ts';

export const rangeSchema = createRangeSchema({});

interface Props {
  value: DateRange;
  today: CalendarDate;
  onChange: (range: DateRange) => void;
}

function RangeSheet({ value, today, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useStrings();
  const form = useForm({
    schema: rangeSchema,
    initial: value,
    async onSubmit(range) {
      onClose();
      onChange(range);
    },
  });
  return (
    <Sheet
      title={t('chooseRange')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('showRange')} onPress={form.submit} />}
    >
      <DateField label={t('firstDay')} today={today} {...form.field('from')} />
      <DateField label={t('lastDay')} today={today} {...form.field('to')} />
    </Sheet>
  );
}

/** Two items for a `FilterBar`: the kind of period, and a stepper between periods. */
export function PeriodPicker(props: Props) {
  const { value, today, onChange } = props;
  const t = useStrings();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const kind = getPeriodKind(value);

  function handleKindChange(nextKind: PeriodKind) {
    const anchorDate = isWithin(value, today) ? today : value.from;
    if (nextKind === 'range') setIsChoosingRange(true);
    else onChange(nextKind === 'week' ? weekOf(anchorDate) : monthOf(anchorDate));
  }

  return (
    <>
      <FilterItem>
        <Segmented
          label={t('period')}
          options={PERIOD_KINDS.map((option) => ({ value: option, label: t(option) }))}
          value={kind}
          onChange={handleKindChange}
        />
      </FilterItem>
      <FilterItem>
        <Stepper
          text={kind === 'month' ? formatDate(value.from, 'month') : formatRange(value)}
          previousLabel={t('previousPeriod')}
          nextLabel={t('nextPeriod')}
          onStep={(direction) => onChange(getAdjacentPeriod(value, direction))}
          opens={{
            label: t('chooseRange'),
            icon: CalendarDays,
            onPress: () => setIsChoosingRange(true),
          }}
        />
      </FilterItem>
      {isChoosingRange && <RangeSheet {...props} onClose={() => setIsChoosingRange(false)} />}
    </>
  );
}
