import type { ScheduledDay } from '@standup/contract/home';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import PenLine from '@lucide/icons/icons/pen-line';
import { useNow } from '../../data/use-now.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatDate, formatShift } from '../../ui/dates.ts';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { PostingLine } from '../attendance/posting-line.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { NextDraftButton } from '../compose/next-draft-button.tsx';
import { useStrings } from './strings.ts';
import { isUpdateDue, type Today } from './today.ts';

function useHeading(day: ScheduledDay | undefined): { label: string; headline?: string } {
  const t = useStrings();
  const words = useAttendanceStrings();
  if (!day) return { label: t('today') };
  const { shift, leave, kind, holidayName } = day;
  if (shift) {
    const usual = kind === 'working_saturday' ? 'workingSaturday' : 'shift';
    return {
      label: t(leave && leave.part !== 'full' ? `${leave.part}Off` : usual),
      headline: formatShift(shift),
    };
  }
  if (leave) return { label: t('today'), headline: words(leave.kind) };
  return holidayName
    ? { label: t('holiday'), headline: holidayName }
    : { label: t('today'), headline: t('dayOff') };
}

function useAdvice({ day, schedule, streak, update, unsent }: Today): string | null {
  const t = useStrings();
  const now = useNow();
  if (!day) return t('scheduleRanOut');
  if (!day.deadline) {
    const next = schedule.find(({ date, shift }) => date > day.date && shift);
    return next?.shift
      ? t('nextWorkingDay', { date: formatDate(next.date), shift: formatShift(next.shift) })
      : t('noWorkAhead');
  }
  if (update ?? unsent) return update?.deviceTimeInDoubt ? t('inDoubt') : null;
  if (now > Date.parse(day.deadline)) return t('pastDeadline', { time: day.deadlineTime });
  return t(streak > 0 ? 'keepStreak' : 'startStreak', { time: day.deadlineTime });
}

export function TodayCard({ today }: { today: Today }) {
  const t = useStrings();
  const navigation = useNavigator();
  const { day, update, unsent } = today;
  const { label, headline } = useHeading(day);
  const advice = useAdvice(today);
  const openUpdate = () =>
    update && !unsent
      ? navigation.navigate('Update', { id: update.id })
      : navigation.navigate('Compose');

  return (
    <Card tone="accent" gap={16}>
      <Column gap={4}>
        <Text preset="label" color="accent" headingLevel={2}>
          {label}
        </Text>
        {headline !== undefined && <Text preset="title">{headline}</Text>}
        {unsent && (
          <Row>
            {unsent.failure ? (
              <Badge tone="danger" icon={CircleAlert} label={t('notSent')} />
            ) : (
              <Badge tone="warning" icon={CloudUpload} label={t('waiting')} />
            )}
          </Row>
        )}
        {update && !unsent && <PostingLine posting={update} workDate={today.workDate} />}
        {advice !== null && (
          <Text preset="secondary" color="textMuted">
            {advice}
          </Text>
        )}
        {today.earlierUnsentDates.map((date) => (
          <Row key={date}>
            <Badge
              tone="warning"
              icon={CloudUpload}
              label={t('earlierWaiting', { date: formatDate(date) })}
            />
          </Row>
        ))}
      </Column>
      <Column gap={4}>
        <Button
          label={t('todaysUpdate')}
          onPress={openUpdate}
          {...(isUpdateDue(today) ? { kind: 'primary', icon: PenLine } : { ground: 'surface' })}
        />
        <NextDraftButton today={today} />
      </Column>
    </Card>
  );
}
