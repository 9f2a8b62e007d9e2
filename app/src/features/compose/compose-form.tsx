import { updateForm } from '@standup/contract/updates';
import { withLines } from '@standup/domain/lines';
import { textOf, UPDATE_FIELDS, type UpdateField } from '@standup/domain/update-text';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useShortcuts } from '../../ui/use-shortcuts';
import type { Today } from '../home/today.ts';
import { editUpdate, postUpdate } from '../home/writes.ts';
import { VoiceBar } from '../voice/voice-bar.tsx';
import { Audience } from './audience.tsx';
import { Deadline } from './deadline.tsx';
import type { Draft, Writing } from './drafts.ts';
import { FocusMarks } from './focus-marks.tsx';
import { useStrings } from './strings.ts';
import { UpdateFieldInput } from './update-field-input.tsx';
import { useSavedDraft } from './use-saved-draft.ts';

const EMPTY: Writing = { finished: '', next: '', blockers: '', focus: [], viaVoice: false };

export function ComposeForm({
  today,
  draft,
  onClose,
}: {
  today: Today;
  draft: Draft | null;
  onClose: () => void;
}) {
  const t = useStrings();
  const { outbox } = useSession();
  const { newId } = useDevice();
  const toast = useToast();
  const messageFor = useFailureMessage();
  const { workDate } = today;
  // Fixed on opening. If another device posts meanwhile, this is a second post, and both texts are kept.
  const [existing] = useState(today.unsent?.input ?? today.update);
  const blank = { ...EMPTY, ...(existing && textOf(existing)) };
  // Yesterday's unsent words can start today's update, but must not replace one that is posted.
  const restored = existing && draft?.workDate !== workDate ? null : draft;

  const form = useForm({
    schema: updateForm,
    initial: { ...(restored ?? blank), id: existing?.id ?? newId() },
    async onSubmit({ id, focus, viaVoice, ...text }) {
      await outbox.add(existing ? editUpdate : postUpdate, {
        ...textOf(text),
        id,
        focus,
        viaVoice,
        workDate,
      });
      await kept.discard();
      onClose();
    },
  });
  const kept = useSavedDraft({
    workDate,
    restoredFrom: restored?.workDate,
    blank,
    writing: form.values,
  });
  useShortcuts({ 'Mod+Enter': form.submit });

  function startAfresh() {
    const before = form.values;
    form.set(EMPTY);
    toast({
      message: t('draftCleared'),
      action: { label: t('undo'), onPress: () => form.set(before) },
    });
  }

  function appendVoiceDraft(linesByField: Record<UpdateField, string[]>) {
    form.set((current) => ({
      finished: withLines(current.finished, linesByField.finished),
      next: withLines(current.next, linesByField.next),
      blockers: withLines(current.blockers, linesByField.blockers),
      viaVoice: true,
    }));
  }

  const failure = kept.error ? messageFor(kept.error) : form.failure;
  const footer = (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <VoiceBar onDraft={appendVoiceDraft}>
        <Column grow>{!existing && <Deadline day={today.day} />}</Column>
        <Button
          kind="primary"
          label={t(existing ? 'save' : 'post')}
          busy={form.busy}
          onPress={form.submit}
          style={{ minWidth: 112 }}
        />
      </VoiceBar>
    </>
  );

  return (
    <Screen
      title={t(existing ? 'editTitle' : 'title')}
      subtitle={formatDate(workDate, 'long')}
      actions={kept.saved && <Badge icon={Check} label={t('draftSaved')} />}
      footer={footer}
      onClose={onClose}
    >
      {kept.saved && restored && restored.workDate !== workDate && (
        <Notice message={t('earlierDraft', { date: formatDate(restored.workDate, 'long') })}>
          <Button small ground="surface" label={t('startAfresh')} onPress={startAfresh} />
        </Notice>
      )}
      <FocusMarks
        items={today.focus.filter(({ updateId }) => updateId !== today.update?.id)}
        {...form.field('focus')}
      />
      <Column gap={16}>
        {UPDATE_FIELDS.map((name) => (
          <UpdateFieldInput key={name} name={name} {...form.textField(name)} />
        ))}
        <Audience shared={existing ? today.update?.shared : undefined} />
      </Column>
    </Screen>
  );
}
