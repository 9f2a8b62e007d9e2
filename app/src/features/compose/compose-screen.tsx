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

/** Loads the draft once, so that a change of `workDate` does not interrupt typing. */
function FormWithDraft({ today, workDate, onClose }: FormProps) {
  const session = useSession();
  const [initialDate] = useState(workDate);
  const [draft, setDraft] = useState<Draft | null>();
  useEffect(() => {
    void findLatestDraft(session, initialDate).then(setDraft);
  }, [session, initialDate]);

  if (draft === undefined) return null;
  return workDate > today.workDate ? (
    <NextDraftForm today={today} workDate={workDate} draft={draft} onClose={onClose} />
  ) : (
    <ComposeForm today={today} draft={draft} onClose={onClose} />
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
  const formKind = workDate === today?.workDate ? 'today' : 'nextDraft';
  const title = t(formKind === 'today' ? 'title' : 'nextDraftTitle');

  return (
    <DialogFrame label={title} onClose={goBack}>
      {today && workDate ? (
        <FormWithDraft key={formKind} today={today} workDate={workDate} onClose={goBack} />
      ) : (
        <Screen title={title} onClose={goBack}>
          <Loaded query={query}>{() => null}</Loaded>
        </Screen>
      )}
    </DialogFrame>
  );
}
