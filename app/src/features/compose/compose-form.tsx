import { updateForm } from '@standup/contract/updates';
import { addImpliedCarries } from '@standup/domain/implied-carries';
import { isSameText, textOf } from '@standup/domain/update-text';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { useReturnToHome } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { formatDate } from '../../ui/dates.ts';
import { Notice } from '../../ui/states.tsx';
import { useToast } from '../../ui/toast.tsx';
import type { Today } from '../home/today.ts';
import { editUpdate, postUpdate } from '../home/writes.ts';
import { Audience } from './audience.tsx';
import { ComposeLayout } from './compose-layout.tsx';
import { Deadline } from './deadline.tsx';
import { type Draft, EMPTY_WRITING, rebaseDraft } from './drafts.ts';
import { useStrings } from './strings.ts';
import { type UpdateForm, UpdateFields } from './update-fields.tsx';
import { useSavedDraft } from './use-saved-draft.ts';

interface Props {
  today: Today;
  draft: Draft | null;
  onClose: () => void;
}

export function ComposeForm({ today, draft, onClose }: Props) {
  const t = useStrings();
  const { outbox } = useSession();
  const { newId } = useDevice();
  const returnToHome = useReturnToHome();
  const toast = useToast();
  const { workDate } = today;
  // Captured on mount. If another device posts meanwhile, this is a second post and both texts survive.
  const [opened] = useState({ workDate, update: today.unsent?.input ?? today.update });
  // Once its date has closed, an update cannot be edited, and the form holds the next date's.
  const hasDateChanged = opened.workDate !== workDate;
  const existing = hasDateChanged ? null : opened.update;
  const defaultValues = { ...EMPTY_WRITING, ...(existing && textOf(existing)) };
  // An earlier date's draft can prefill a new update, but must not replace a posted one.
  const restoredDraft = existing && draft?.workDate !== workDate ? null : draft;
  const draftValues =
    restoredDraft && existing ? rebaseDraft(restoredDraft, existing) : restoredDraft;
  const initialValues = { ...(draftValues ?? defaultValues), id: newId() };
  const focusItems = today.focus.filter(({ updateId }) => updateId !== today.update?.id);

  const form: UpdateForm = useForm({
    schema: updateForm,
    initial: initialValues,
    async onSubmit({ id, focus, viaVoice, ...text }) {
      await outbox.add(existing ? editUpdate : postUpdate, {
        ...textOf(text),
        id: existing?.id ?? id,
        focus: addImpliedCarries(focusItems, { focus, next: text.next }),
        viaVoice,
        workDate,
      });
      await savedDraft.discardDraft();
      if (existing) onClose();
      else returnToHome();
    },
  });
  const savedDraft = useSavedDraft({
    workDate,
    restoredFrom: restoredDraft?.workDate,
    baseText: defaultValues,
    values: form.values,
  });

  function clearDraft() {
    const previousValues = form.values;
    form.set(defaultValues);
    toast({
      message: t('draftCleared'),
      action: { label: t('undo'), onPress: () => form.set(previousValues) },
    });
  }

  function getEarlierTextMessage(): string | null {
    if (hasDateChanged && !isSameText(form.values, EMPTY_WRITING))
      return t('dateClosed', { date: formatDate(opened.workDate, 'long') });
    if (savedDraft.saved && restoredDraft && restoredDraft.workDate !== workDate)
      return t('earlierDraft', { date: formatDate(restoredDraft.workDate, 'long') });
    return null;
  }
  const earlierTextMessage = getEarlierTextMessage();

  return (
    <ComposeLayout
      title={t(existing ? 'editTitle' : 'title')}
      submitLabel={t(existing ? 'save' : 'post')}
      workDate={workDate}
      form={form}
      savedDraft={savedDraft}
      deadline={!existing && <Deadline day={today.day} />}
      onClose={onClose}
    >
      {earlierTextMessage !== null && (
        <Notice message={earlierTextMessage}>
          <Button small ground="surface" label={t('startAfresh')} onPress={clearDraft} />
        </Notice>
      )}
      {savedDraft.saved && restoredDraft && existing && (
        <Notice message={t('unsavedChanges')}>
          <Button small ground="surface" label={t('discardChanges')} onPress={clearDraft} />
        </Notice>
      )}
      <UpdateFields form={form} focusItems={focusItems} lastPostedAt={today.lastPostedAt} />
      <Audience shared={existing ? today.update?.shared : undefined} />
    </ComposeLayout>
  );
}
