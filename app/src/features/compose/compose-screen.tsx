import type { CalendarDate } from '@standup/domain/calendar-date';
import { useEffect, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { DialogFrame } from '../../ui/dialog-frame.tsx';
import { Screen } from '../../ui/screen.tsx';
import type { Today } from '../home/today.ts';
import { useToday } from '../home/use-today.ts';
import { ComposeForm } from './compose-form.tsx';
import { type Draft, findLatestDraft } from './drafts.ts';
import { NextDraftForm } from './next-draft-form.tsx';
import { useStrings } from './strings.ts';

interface FormProps {
  today: Today;
  workDate: CalendarDate;
  onClose: () => void;
}

function FormWithDraft({ today, workDate, onClose }: FormProps) {
  const session = useSession();
  const [loaded, setLoaded] = useState<{ workDate: CalendarDate; draft: Draft | null }>();
  useEffect(() => {
    void findLatestDraft(session, workDate).then((draft) =>
      // If the latest draft is the open form's own, the form stays mounted and keeps its cursor.
      setLoaded((current) =>
        draft && draft.workDate === current?.workDate ? current : { workDate, draft },
      ),
    );
  }, [session, workDate]);

  if (!loaded) return null;
  const formProps = { today, draft: loaded.draft, onClose };
  return workDate > today.workDate ? (
    <NextDraftForm workDate={workDate} {...formProps} />
  ) : (
    <ComposeForm key={loaded.workDate} {...formProps} />
  );
}

/** Falls back to the current work date unless `requestedDate` is a later date of the schedule. */
function resolveWorkDate({ schedule, workDate }: Today, requestedDate: string | undefined) {
  return schedule.find(({ date }) => date === requestedDate && date > workDate)?.date ?? workDate;
}

export function ComposeScreen() {
  const t = useStrings();
  const { goBack } = useNavigator();
  const [{ date: requestedDate }] = useParams('Compose');
  const query = useToday();
  const today = query.data;
  const workDate = today && resolveWorkDate(today, requestedDate);
  const isForToday = workDate === today?.workDate;
  const title = t(isForToday ? 'title' : 'nextDraftTitle');

  return (
    <DialogFrame label={title} onClose={goBack}>
      {today && workDate ? (
        <FormWithDraft
          key={isForToday ? 'today' : workDate}
          today={today}
          workDate={workDate}
          onClose={goBack}
        />
      ) : (
        <Screen title={title} onClose={goBack}>
          <Loaded query={query}>{() => null}</Loaded>
        </Screen>
      )}
    </DialogFrame>
  );
}
