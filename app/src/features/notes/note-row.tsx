import GitFork from '@lucide/icons/icons/git-fork';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { Badge } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { summariseNote } from './note-search.ts';
import type { LocalNote } from './queued-notes.ts';
import { getSaveStatus, SaveBadge } from './save-badge.tsx';
import { useStrings } from './strings.ts';

interface Props {
  note: LocalNote;
  search: string;
  /** Such as "2 h ago". */
  age: string;
  isSelected: boolean;
  onOpen: (id: string) => void;
}

export const NoteRow = memo(function NoteRow({ note, search, age, isSelected, onOpen }: Props) {
  const t = useStrings();
  const { title, preview } = summariseNote(note, search);
  const status = getSaveStatus({
    hasFailed: note.failureMessage !== undefined,
    isUnsent: note.queuedDraft !== undefined,
    isOnline: useOnline(),
  });

  return (
    <ListRow
      oneLine
      title={title || t('emptyNote')}
      subtitle={preview}
      selected={isSelected}
      onPress={() => onOpen(note.id)}
    >
      <Row wrap style={styles.details}>
        <Text preset="caption" color="textFaint">
          {age}
        </Text>
        {note.isConflictedCopy && (
          <Badge tone="warning" icon={GitFork} label={t('conflictedCopy')} />
        )}
        {(status === 'waiting' || status === 'notSaved') && <SaveBadge status={status} />}
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({ details: { paddingTop: 4 } });
