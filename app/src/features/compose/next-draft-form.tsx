import type { CalendarDate } from '@standup/domain/calendar-date';
import * as v from 'valibot';
import { useForm } from '../../data/use-form.ts';
import { formatDate } from '../../ui/dates.ts';
import { Notice } from '../../ui/states.tsx';
import type { Today } from '../home/today.ts';
import { ComposeLayout } from './compose-layout.tsx';
import { type Draft, EMPTY_WRITING } from './drafts.ts';
import { useStrings } from './strings.ts';
import { UpdateFields } from './update-fields.tsx';
import { useSavedDraft } from './use-saved-draft.ts';

interface Props {
  today: Today;
  workDate: CalendarDate;
  draft: Draft | null;
  onClose: () => void;
}

/** Edits the draft of a future `workDate`. It only stores the draft, so it validates nothing. */
export function NextDraftForm({ today, workDate, draft, onClose }: Props) {
  const t = useStrings();
  const restoredDraft = draft?.workDate === workDate ? draft : null;
  const form = useForm({
    schema: v.unknown(),
    initial: restoredDraft ?? EMPTY_WRITING,
    onSubmit: async () => onClose(),
  });
  const savedDraft = useSavedDraft({
    workDate,
    restoredFrom: restoredDraft?.workDate,
    baseText: EMPTY_WRITING,
    values: form.values,
  });

  return (
    <ComposeLayout
      title={t('nextDraftTitle')}
      submitLabel={t('keepDraft')}
      workDate={workDate}
      form={form}
      savedDraft={savedDraft}
      onClose={onClose}
    >
      <Notice message={t('draftOnly', { weekday: formatDate(workDate, 'weekday') })} />
      <UpdateFields
        form={form}
        focusItems={today.focus.filter(({ state }) => state === 'open')}
        lastPostedAt={today.lastPostedAt}
      />
    </ComposeLayout>
  );
}
