import type { Holiday, HolidayYear } from '@standup/contract/holidays';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Lock from '@lucide/icons/icons/lock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { DateTile } from '../calendar/date-tile.tsx';
import { useConfirmCalendarChange } from '../calendar/use-confirm-calendar-change.ts';
import { useStrings } from './strings.ts';

interface Props {
  holiday: Holiday;
  holidayYear: HolidayYear;
}

function getConsequenceKey({ date, observed }: Holiday, today: string) {
  if (date < today) return observed ? 'staysRecorded' : 'pastDateNotice';
  return observed ? 'becomesWorkingDay' : 'becomesHoliday';
}

function HolidaySheet({ holiday, holidayYear, onClose }: Props & { onClose: () => void }) {
  const t = useStrings();
  const { api } = useSession();
  const confirmChange = useConfirmCalendarChange();
  const { id, name, date, source, observed } = holiday;

  const toggleObserved = useAction(
    async () =>
      confirmChange(t('changed'), await api.holidays.setObserved({ id, observed: !observed })),
    { onDone: onClose },
  );
  const remove = useAction(
    async () => confirmChange(t('removed'), await api.holidays.remove({ id })),
    { onDone: onClose },
  );

  const footer = (
    <>
      <Button
        kind={observed ? 'secondary' : 'primary'}
        label={t(observed ? 'markNotObserved' : 'markObserved')}
        busy={toggleObserved.busy}
        onPress={toggleObserved.run}
      />
      {source === 'manual' && (
        <Button kind="danger" label={t('remove')} busy={remove.busy} onPress={remove.run} />
      )}
    </>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      <Text color="textMuted">
        {t(getConsequenceKey(holiday, holidayYear.today), { date: formatDate(date, 'long') })}
      </Text>
    </Sheet>
  );
}

export function HolidayRow({ holiday, holidayYear }: Props) {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const { name, date, source, observed, locationId } = holiday;
  const { today, lockedThrough, location } = holidayYear;
  const isLocked = lockedThrough !== null && date <= lockedThrough;
  const subtitle = t(source === 'provider' ? 'publicHoliday' : 'manualHoliday', {
    weekday: formatDate(date, 'weekday'),
    audience: locationId ? location?.name : t('audienceEveryone'),
  });

  return (
    <>
      <ListRow
        title={name}
        titleColor={observed ? 'text' : 'textMuted'}
        subtitle={subtitle}
        leading={<DateTile date={date} isMuted={!observed || date < today} />}
        trailing={isLocked && <Badge icon={Lock} label={t('locked')} />}
        chevron={!isLocked}
        onPress={isLocked ? undefined : () => setIsOpen(true)}
      >
        {!observed && (
          <Row style={styles.badges}>
            <Badge tone="warning" icon={CalendarOff} label={t('notObserved')} />
          </Row>
        )}
      </ListRow>
      {isOpen && (
        <HolidaySheet
          holiday={holiday}
          holidayYear={holidayYear}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: 4 } });
