import type { DayDetail } from '@standup/contract/timesheets';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../ui/card.tsx';
import { formatDate, formatShift } from '../../ui/dates.ts';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useLeaveLabel } from '../attendance/use-leave-label.ts';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { useStrings } from './strings.ts';

/** The key of the sentence that says why the day has its status. */
export function getExplanationKey(day: DayDetail, today: CalendarDate) {
  if (!day.tracked) return 'whyUntracked';
  if (day.corrected) return 'whyCorrected';
  switch (day.status) {
    case 'present':
      if (day.leave?.part === 'full') return 'whyPostedBeforeLeave';
      if (day.timing === 'on_time') return 'whyOnTime';
      return day.deviceTimeInDoubt ? 'whyLateInDoubt' : 'whyLate';
    case 'absent':
      return day.postedAt ? 'whyAbsentInDoubt' : 'whyAbsent';
    case 'pending':
      return day.date > today ? 'whyUpcoming' : 'whyPending';
    case 'leave':
      return 'whyLeave';
    case 'holiday':
      return 'whyHoliday';
    case 'off':
      return day.shift ? 'whyFirstDay' : 'whyOff';
  }
}

function formatReceived({ received, date }: DayDetail): string | null {
  if (!received) return null;
  return received.date === date ? received.time : `${formatDate(received.date)}, ${received.time}`;
}

export function DayFacts({ day }: { day: DayDetail }) {
  const t = useStrings();
  const formatLeave = useLeaveLabel();
  const facts = [
    {
      label: t(day.kind === 'working_saturday' ? 'workingSaturday' : 'shift'),
      value: day.shift && formatShift(day.shift),
    },
    { label: t('holiday'), value: day.holidayName },
    { label: t('leave'), value: day.leave && formatLeave(day.leave) },
    { label: t('leaveEnteredBy'), value: day.leaveEntered?.by },
    { label: t('deadline'), value: day.deadlineTime },
    { label: t('submitted'), value: day.postedTime },
    { label: t('received'), value: formatReceived(day) },
    { label: t('acceptedBy'), value: day.deviceTimeAccepted?.by },
    { label: t('xp'), value: day.xp > 0 ? `+${day.xp}` : null },
    { label: t('streak'), value: day.status === 'pending' ? null : t(day.streakEffect) },
    { label: t('team'), value: day.teamName },
    { label: t('location'), value: day.locationName },
    { label: t('zone'), value: formatZoneName(day.zone) },
  ];

  return (
    <RowGroup>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            wrap
            align="flex-start"
            style={styles.fact}
          >
            <Text preset="secondary" color="textMuted">
              {label}
            </Text>
            <Text preset="secondary" weight="medium" tabular style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: 16, paddingVertical: 12, rowGap: 0 },
  value: { flexGrow: 1, textAlign: 'right' },
});
