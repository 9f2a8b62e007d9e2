import GitFork from '@lucide/icons/icons/git-fork';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { EmptyState, Notice } from '../../ui/states.tsx';
import { Input } from '../../ui/text-field.tsx';
import { themedStyles } from '../../ui/theme.ts';
import { radius } from '../../ui/tokens.ts';
import type { LocalNote } from './queued-notes.ts';
import { getSaveStatus, SaveBadge } from './save-badge.tsx';
import { useStrings } from './strings.ts';
import { useNoteDraft } from './use-note-draft.ts';
import type { NoteDraft } from './writes.ts';

interface Props {
  id: string;
  /** Undefined for a new note, until its first character is stored. */
  note: LocalNote | undefined;
  onDelete: (draft: NoteDraft) => void;
}

export function NoteEditor({ id, note, onDelete }: Props) {
  const t = useStrings();
  const styles = useStyles();
  const isOnline = useOnline();
  const getFailureMessage = useFailureMessage();
  const draft = useNoteDraft(id, note);
  const [hasExisted, setHasExisted] = useState(false);
  if (note && !hasExisted) setHasExisted(true);

  if (hasExisted && !note && !draft.hasDraft) {
    return (
      <Screen title={t('note')}>
        <EmptyState icon={Trash} message={t('deleted')} />
      </Screen>
    );
  }

  const errorMessage = draft.storageError
    ? getFailureMessage(draft.storageError)
    : note?.failureMessage;
  const isUnsent = draft.isStoring || note?.queuedDraft !== undefined;
  const actions = (note ?? draft.hasDraft) && (
    <>
      <SaveBadge status={getSaveStatus({ hasFailed: !!errorMessage, isUnsent, isOnline })} />
      <IconButton
        label={t('delete')}
        icon={Trash}
        disabled={!note}
        onPress={() => onDelete(draft.createDraft(draft.text))}
      />
    </>
  );

  return (
    <Screen title={t('note')} actions={actions} scroll={false}>
      <Column gap={8} grow style={styles.content}>
        {errorMessage !== undefined && (
          <Notice tone="danger" message={errorMessage}>
            <Button
              small
              ground="surface"
              label={t('retry')}
              onPress={() => draft.changeText(draft.text)}
            />
          </Notice>
        )}
        {draft.isOutdated && (
          <Notice tone="warning" message={t('changedElsewhere')}>
            <Button small ground="surface" label={t('showLatest')} onPress={draft.finishTyping} />
          </Notice>
        )}
        {note?.isConflictedCopy && <Notice icon={GitFork} message={t('conflictedCopyHelp')} />}
        <Input
          multiline
          label={t('body')}
          placeholder={t('placeholder')}
          autoFocus={!note}
          value={draft.text}
          onChange={draft.changeText}
          onBlur={draft.finishTyping}
          style={styles.input}
        />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingHorizontal: 16, paddingBottom: 16 },
  input: {
    flex: 1,
    paddingHorizontal: 16,
    paddingTop: 16,
    paddingBottom: 16,
    borderRadius: radius.card,
    borderColor: colors.hairline,
  },
}));
