import type { DayDetail } from '@standup/contract/timesheets';
import { getDisplayStatus } from '@standup/domain/attendance-totals';
import type { CalendarDate } from '@standup/domain/calendar-date';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Lock from '@lucide/icons/icons/lock';
import MessageSquareText from '@lucide/icons/icons/message-square-text';
import PenLine from '@lucide/icons/icons/pen-line';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useNow } from '../../data/use-now.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinDetails } from '../../ui/bidi.ts';
import { Button } from '../../ui/button.tsx';
import { Card, RowGroup, Section } from '../../ui/card.tsx';
import { formatDate, useDateWords } from '../../ui/dates.ts';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { StatusBadge } from '../attendance/status-badge.tsx';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { CorrectionSheet } from '../corrections/correction-sheet.tsx';
import { AcceptDeviceTimeNotice } from '../corrections/device-time-notice.tsx';
import { LeaveSheet } from '../leave/leave-sheet.tsx';
import { DayFacts, getExplanationKey } from './day-facts.tsx';
import { useStrings } from './strings.ts';

interface DayProps {
  day: DayDetail;
  today: CalendarDate;
}

function DayOutcome({ day, today }: DayProps) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  return (
    <Card gap={8}>
      <Row wrap>
        <Text preset="title" tabular style={styles.hours}>
          {attendance('hours', { hours: day.hours })}
        </Text>
        <StatusBadge status={getDisplayStatus(day)} />
        {day.locked ? (
          <Badge icon={Lock} label={t('locked')} />
        ) : (
          <Badge label={t(day.final ? 'final' : 'open')} />
        )}
      </Row>
      <Text preset="secondary" color="textMuted">
        {t(getExplanationKey(day, today))}
      </Text>
      {day.status === 'absent' && !day.can.correct && (
        <Text preset="secondary" color="textMuted">
          {t(day.locked ? 'lockedHint' : 'askForCorrection')}
        </Text>
      )}
    </Card>
  );
}

function CorrectionHistory({ corrections }: Pick<DayDetail, 'corrections'>) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const words = useDateWords();
  const now = useNow();
  return (
    <Section title={t('corrections')}>
      <RowGroup>
        {corrections.map(({ id, status, hours, reason, by, at }, index) => (
          <ListRow
            key={id}
            title={t('correction', { status: attendance(status), hours })}
            subtitle={reason}
            trailing={index > 0 && <Badge label={t('replaced')} />}
          >
            <Text preset="caption" color="textFaint">
              {joinDetails([by, words.ago(at, now)])}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function DayActions({ day, today }: DayProps) {
  const t = useStrings();
  const [openSheet, setOpenSheet] = useState<'correction' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const buttonProps = { small: true, disabled: !useOnline(), style: styles.action };

  return (
    <Row wrap>
      {day.can.correct && (
        <Button
          {...buttonProps}
          icon={PenLine}
          label={t('correctDay')}
          onPress={() => setOpenSheet('correction')}
        />
      )}
      {day.can.enterLeave && (
        <Button
          {...buttonProps}
          icon={CalendarOff}
          label={t('enterLeave')}
          onPress={() => setOpenSheet('leave')}
        />
      )}
      {openSheet === 'correction' && <CorrectionSheet day={day} onClose={closeSheet} />}
      {openSheet === 'leave' && (
        <LeaveSheet person={day.person} date={day.date} today={today} onClose={closeSheet} />
      )}
    </Row>
  );
}

function DayContent({ day, today }: DayProps) {
  const t = useStrings();
  const navigation = useNavigator();
  const { person, date, corrections, updateId } = day;
  return (
    <Column gap={16}>
      <DayOutcome day={day} today={today} />
      {day.can.acceptDeviceTime && <AcceptDeviceTimeNotice userId={person.id} date={date} />}
      {corrections.length > 0 && <CorrectionHistory corrections={corrections} />}
      {updateId !== null && (
        <RowGroup>
          <ListRow
            chevron
            title={t('openUpdate')}
            leading={<Icon glyph={MessageSquareText} />}
            onPress={() => navigation.push('Update', { id: updateId })}
          />
        </RowGroup>
      )}
      <DayFacts day={day} />
    </Column>
  );
}

interface Props {
  userId: string;
  date: CalendarDate;
  today: CalendarDate;
}

export function DayDetailPane({ userId, date, today }: Props) {
  const query = useScreenQuery(
    useSession().queries.timesheets.getDay.queryOptions({ input: { userId, date } }),
  );
  const day = query.data;
  return (
    <Screen
      title={formatDate(date, 'long')}
      subtitle={day?.person.name}
      footer={
        day && (day.can.correct || day.can.enterLeave) && <DayActions day={day} today={today} />
      }
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(loadedDay) => <DayContent day={loadedDay} today={today} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ hours: { marginRight: 'auto' }, action: { flexGrow: 1 } });
