import type { CalendarDate } from '@standup/domain/calendar-date';
import { withLines } from '@standup/domain/lines';
import type { UpdateField } from '@standup/domain/update-text';
import Check from '@lucide/icons/icons/check';
import type { ReactNode } from 'react';
import { useFailureMessage } from '../../data/strings.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { useShortcuts } from '../../ui/use-shortcuts';
import { VoiceBar } from '../voice/voice-bar.tsx';
import { useStrings } from './strings.ts';
import type { UpdateForm } from './update-fields.tsx';

interface Props {
  title: string;
  submitLabel: string;
  workDate: CalendarDate;
  form: UpdateForm;
  savedDraft: { saved: boolean; error?: unknown };
  /** Shown beside the submit button. */
  deadline?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function ComposeLayout({
  title,
  submitLabel,
  workDate,
  form,
  savedDraft,
  deadline,
  onClose,
  children,
}: Props) {
  const t = useStrings();
  const getErrorMessage = useFailureMessage();
  useShortcuts({ 'Mod+Enter': form.submit });

  function appendVoiceDraft(linesByField: Record<UpdateField, string[]>) {
    form.set((current) => ({
      finished: withLines(current.finished, linesByField.finished),
      next: withLines(current.next, linesByField.next),
      blockers: withLines(current.blockers, linesByField.blockers),
      viaVoice: true,
    }));
  }

  const errorMessage = savedDraft.error ? getErrorMessage(savedDraft.error) : form.failure;
  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <VoiceBar onDraft={appendVoiceDraft}>
        <Column grow>{deadline}</Column>
        <Button
          kind="primary"
          label={submitLabel}
          busy={form.busy}
          onPress={form.submit}
          style={{ minWidth: 112 }}
        />
      </VoiceBar>
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={formatDate(workDate, 'long')}
      actions={savedDraft.saved && <Badge icon={Check} label={t('draftSaved')} />}
      footer={footer}
      onClose={onClose}
    >
      {children}
    </Screen>
  );
}
