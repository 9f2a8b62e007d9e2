import { LEAVE_PERIODS, type LeaveEntry } from '@standup/contract/leave';
import type { CalendarDate } from '@standup/domain/calendar-date';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useMe } from '../../data/use-me.ts';
import { isAdmin, isLead } from '../../navigation/feature.ts';
import { useParams } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FilterBar } from '../attendance/filter-bar.tsx';
import { OfflineNotice } from '../attendance/offline-notice.tsx';
import { ScopePicker } from '../attendance/scope-picker.tsx';
import { getDefaultScope, getScopeTeamId, OWN_SCOPE } from '../attendance/scope.ts';
import { useRefreshAttendance } from '../attendance/use-attendance-keys.ts';
import { WithWorkDate } from '../attendance/with-work-date.tsx';
import { CancelLeaveSheet } from './cancel-leave-sheet.tsx';
import { LeaveSection } from './leave-section.tsx';
import { LeaveSheet } from './leave-sheet.tsx';
import { useStrings } from './strings.ts';

function LeaveLists({ today }: { today: CalendarDate }) {
  const t = useStrings();
  const me = useMe();
  const isOnline = useOnline();
  const refreshAttendance = useRefreshAttendance();
  const [{ of: scope = getDefaultScope(me) }, setParams] = useParams('Leave');
  const [isEntering, setIsEntering] = useState(false);
  const [entryToCancel, setEntryToCancel] = useState<LeaveEntry | null>(null);

  return (
    <Screen
      title={t('title')}
      actions={
        <Button
          small
          kind="primary"
          icon={Plus}
          label={t('enterLeave')}
          disabled={!isOnline}
          onPress={() => setIsEntering(true)}
        />
      }
      toolbar={
        (isLead(me) || isAdmin(me)) && (
          <FilterBar>
            <ScopePicker withOrganisation value={scope} onChange={(of) => setParams({ of })} />
          </FilterBar>
        )
      }
      onRefresh={refreshAttendance}
    >
      <OfflineNotice />
      {LEAVE_PERIODS.map((period) => (
        <LeaveSection
          key={period}
          scope={scope}
          period={period}
          today={today}
          onCancel={setEntryToCancel}
        />
      ))}
      {isEntering && (
        <LeaveSheet
          person={scope === OWN_SCOPE ? me : null}
          teamId={getScopeTeamId(scope)}
          date={today}
          today={today}
          onClose={() => setIsEntering(false)}
        />
      )}
      {entryToCancel && (
        <CancelLeaveSheet
          entry={entryToCancel}
          today={today}
          onClose={() => setEntryToCancel(null)}
        />
      )}
    </Screen>
  );
}

export function LeaveScreen() {
  const t = useStrings();
  return <WithWorkDate title={t('title')}>{(today) => <LeaveLists today={today} />}</WithWorkDate>;
}
