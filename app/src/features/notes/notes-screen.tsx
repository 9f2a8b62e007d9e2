import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useNow } from '../../data/use-now.ts';
import { getSyncQuery, useReplica } from '../../data/use-replica.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { useDevice } from '../../device/device.ts';
import { useSelection } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { useDateWords } from '../../ui/dates.ts';
import { LongList } from '../../ui/long-list.tsx';
import { Panes } from '../../ui/panes.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useStableCallback } from '../../ui/use-stable-callback.ts';
import { FailedWrites } from '../home/failed-writes.tsx';
import { NoteEditor } from './note-editor.tsx';
import { NoteRow } from './note-row.tsx';
import { filterNotes } from './note-search.ts';
import { applyQueuedNoteWrites, type LocalNote } from './queued-notes.ts';
import { useStrings } from './strings.ts';
import { deleteNote, type NoteDraft, saveNote } from './writes.ts';

interface ListProps {
  notes: LocalNote[];
  search: string;
  selection: { selected: string | undefined; select: (id: string) => void };
  onRefresh: () => Promise<unknown>;
}

function NoteList({ notes, search, selection, onRefresh }: ListProps) {
  const t = useStrings();
  const now = useNow();
  const dateWords = useDateWords();
  const openNote = useStableCallback(selection.select);
  const matches = useMemo(() => filterNotes(notes, search), [notes, search]);

  if (notes.length === 0) return <EmptyState icon={NotebookPen} message={t('none')} />;
  if (matches.length === 0) return <EmptyState icon={Search} message={t('noMatches')} />;
  return (
    <LongList
      items={matches}
      keyExtractor={({ id }) => id}
      renderRow={(note) => (
        <NoteRow
          note={note}
          search={search}
          age={dateWords.ago(note.editedAt, now)}
          isSelected={note.id === selection.selected}
          onOpen={openNote}
        />
      )}
      onRefresh={onRefresh}
    />
  );
}

export function NotesScreen() {
  const t = useStrings();
  const { outbox, replicas } = useSession();
  const { newId } = useDevice();
  const showToast = useToast();
  const selection = useSelection('Notes', 'note');
  const [newNoteId, setNewNoteId] = useState<string>();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);

  useScreenQuery({ ...getSyncQuery(replicas.notes), ...POLLED });
  const query = useReplica(replicas.notes, applyQueuedNoteWrites);

  // A save on the branch that deleted the note restores it under the same id.
  const undoDeletion = useAction((draft: NoteDraft) => outbox.add(saveNote, draft));
  const deletion = useAction((draft: NoteDraft) => outbox.add(deleteNote, draft), {
    onDone(_result, draft) {
      selection.close();
      const action = { label: t('undo'), onPress: () => undoDeletion.run(draft) };
      showToast({ message: t('deleted'), action });
    },
  });

  function openNewNote() {
    const id = newId();
    setNewNoteId(id);
    selection.select(id);
  }

  const list = (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <Button kind="primary" small icon={Plus} label={t('newNote')} onPress={openNewNote} />
      }
      toolbar={
        <>
          <SearchField label={t('search')} value={search} onChange={setSearch} />
          {!selection.selected && <FailedWrites under="notes." maxCount={1} />}
        </>
      }
    >
      <Loaded query={query} inset>
        {(notes) => (
          <NoteList
            notes={notes}
            search={deferredSearch}
            selection={selection}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
  // Until the notes are loaded, an existing note's id would open as a new, empty note.
  const canEdit = query.data !== undefined || selection.selected === newNoteId;
  const editor = !!selection.selected && canEdit && (
    <NoteEditor
      key={selection.selected}
      id={selection.selected}
      note={query.data?.find(({ id }) => id === selection.selected)}
      onDelete={deletion.run}
    />
  );

  return (
    <Panes
      list={list}
      detail={editor}
      placeholder={<EmptyState icon={NotebookPen} message={t('choose')} />}
      onCloseDetail={selection.close}
    />
  );
}
