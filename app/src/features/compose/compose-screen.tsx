import { useEffect, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { DialogFrame } from '../../ui/dialog-frame.tsx';
import { Screen } from '../../ui/screen.tsx';
import type { Today } from '../home/today.ts';
import { useToday } from '../home/use-today.ts';
import { ComposeForm } from './compose-form.tsx';
import { type Draft, draftFor } from './drafts.ts';
import { useStrings } from './strings.ts';

function FormWithDraft({ today, onClose }: { today: Today; onClose: () => void }) {
  const session = useSession();
  const [draft, setDraft] = useState<Draft | null>();
  useEffect(() => {
    void draftFor(session, today.workDate).then(setDraft);
  }, [session, today.workDate]);
  return draft !== undefined && <ComposeForm today={today} draft={draft} onClose={onClose} />;
}

export function ComposeScreen() {
  const t = useStrings();
  const { goBack } = useNavigator();
  const today = useToday();
  return (
    <DialogFrame label={t('title')} onClose={goBack}>
      {today.data ? (
        <FormWithDraft key={today.data.workDate} today={today.data} onClose={goBack} />
      ) : (
        <Screen title={t('title')} onClose={goBack}>
          <Loaded query={today}>{() => null}</Loaded>
        </Screen>
      )}
    </DialogFrame>
  );
}
