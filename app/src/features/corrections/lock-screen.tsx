import type { AttendanceLock } from '@standup/contract/corrections';
import { addDays, type CalendarDate, monthOf } from '@standup/domain/calendar-date';
import Lock from '@lucide/icons/icons/lock';
import LockOpen from '@lucide/icons/icons/lock-open';
import Table2 from '@lucide/icons/icons/table-2';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { ButtonGroup } from '../../ui/button-group.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { DateField } from '../../ui/date-pickers.tsx';
import { formatDate, formatRange } from '../../ui/dates.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { OfflineNotice } from '../attendance/offline-notice.tsx';
import { ORGANISATION_SCOPE } from '../attendance/scope.ts';
import { useAttendanceKeys } from '../attendance/use-attendance-keys.ts';
import { WithWorkDate } from '../attendance/with-work-date.tsx';
import { DeviceTimesLink } from './device-times-link.tsx';
import { useStrings } from './strings.ts';

/** The end of the last closed month, or the latest closed date once that month is locked. */
function getSuggestedDate({ lockedThrough, lockableThrough }: AttendanceLock): CalendarDate {
  const monthEnd = monthOf(addDays(lockableThrough, 1), -1).to;
  return lockedThrough !== null && lockedThrough >= monthEnd ? lockableThrough : monthEnd;
}

function LockStatus({ lockedThrough }: Pick<AttendanceLock, 'lockedThrough'>) {
  const t = useStrings();
  return (
    <RowGroup>
      <ListRow
        title={
          lockedThrough
            ? t('lockedThrough', { date: formatDate(lockedThrough, 'withYear') })
            : t('notLocked')
        }
        subtitle={t('lockIntro')}
        leading={
          lockedThrough ? <IconTile glyph={Lock} tone="success" /> : <IconTile glyph={LockOpen} />
        }
      />
    </RowGroup>
  );
}

function ReviewLinks({ date }: { date: CalendarDate }) {
  const t = useStrings();
  const navigation = useNavigator();
  const range = { from: monthOf(date).from, to: date };
  return (
    <Section title={t('beforeLocking')}>
      <DeviceTimesLink />
      <RowGroup>
        <ListRow
          chevron
          title={t('reviewTimesheets')}
          subtitle={formatRange(range)}
          leading={<IconTile glyph={Table2} />}
          onPress={() => navigation.push('Timesheet', { of: ORGANISATION_SCOPE, ...range })}
        />
      </RowGroup>
    </Section>
  );
}

function LockForm({ lock, today }: { lock: AttendanceLock; today: CalendarDate }) {
  const t = useStrings();
  const { api } = useSession();
  const isOnline = useOnline();
  const { lockedThrough, lockableThrough } = lock;
  const [date, setDate] = useState(() => getSuggestedDate(lock));
  const [unlockRequest, setUnlockRequest] = useState<Pick<AttendanceLock, 'lockedThrough'>>();
  const save = useAction(
    (input: Pick<AttendanceLock, 'lockedThrough'>) => api.corrections.setLock(input),
    { refreshes: useAttendanceKeys() },
  );

  return (
    <>
      <OfflineNotice />
      <LockStatus lockedThrough={lockedThrough} />
      <ReviewLinks date={date} />
      <Column gap={12}>
        <DateField
          label={t('lockDate')}
          hint={t('lockDateHint', { date: formatDate(lockableThrough) })}
          value={date}
          today={today}
          allows={(candidate) => candidate <= lockableThrough}
          onChange={setDate}
        />
        <ButtonGroup>
          {lockedThrough !== null && date < lockedThrough ? (
            <Button
              icon={LockOpen}
              label={t('unlockAfter')}
              disabled={!isOnline}
              busy={save.busy}
              onPress={() => setUnlockRequest({ lockedThrough: date })}
            />
          ) : (
            <Button
              kind="primary"
              icon={Lock}
              label={t('lock')}
              disabled={!isOnline || date === lockedThrough}
              busy={save.busy}
              onPress={() => save.run({ lockedThrough: date })}
            />
          )}
          {lockedThrough !== null && (
            <Button
              kind="quiet"
              label={t('unlockAll')}
              disabled={!isOnline}
              onPress={() => setUnlockRequest({ lockedThrough: null })}
            />
          )}
        </ButtonGroup>
      </Column>
      {unlockRequest && (
        <ConfirmSheet
          destructive
          title={t('unlockTitle')}
          message={t('unlockMessage')}
          confirmLabel={t('unlock')}
          onConfirm={() => {
            setUnlockRequest(undefined);
            save.run(unlockRequest);
          }}
          onClose={() => setUnlockRequest(undefined)}
        />
      )}
    </>
  );
}

export function LockScreen() {
  const t = useStrings();
  const query = useScreenQuery(useSession().queries.corrections.getLock.queryOptions());
  return (
    <WithWorkDate title={t('lockTitle')}>
      {(today) => (
        <Screen title={t('lockTitle')} onRefresh={query.refetch}>
          <Loaded query={query}>{(lock) => <LockForm lock={lock} today={today} />}</Loaded>
        </Screen>
      )}
    </WithWorkDate>
  );
}
