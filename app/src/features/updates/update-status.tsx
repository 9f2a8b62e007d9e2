import type { ReadState, Update } from '@standup/contract/updates';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../data/reachability.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { useShortcuts } from '../../ui/use-shortcuts';
import { PostingLine } from '../attendance/posting-line.tsx';
import { DeviceTimeNotice } from '../corrections/device-time-notice.tsx';
import { useStrings } from './strings.ts';
import { isUnreadByViewer, useMarkRead } from './use-mark-read.ts';

const READ_STATE_STYLES = {
  unread: {},
  read: { icon: CheckCheck },
  edited_since_read: { icon: PenLine, tone: 'accent' },
} as const;

export function ReadStateBadge({ readState }: { readState: ReadState }) {
  const t = useStrings();
  return <Badge {...READ_STATE_STYLES[readState]} label={t(readState)} />;
}

interface Props {
  update: Update;
  /** Opens the next unread update. Undefined when there is none. */
  onNextUnread?: () => void;
}

function MarkReadButtons({ update, onNextUnread }: Props) {
  const t = useStrings();
  const isOnline = useOnline();
  const markRead = useMarkRead();

  function markReadAndAdvance() {
    markRead.run(update);
    onNextUnread?.();
  }
  useShortcuts({ e: isOnline ? markReadAndAdvance : undefined });

  return (
    <Row wrap>
      <Button
        {...(!onNextUnread && { kind: 'primary', icon: CheckCheck })}
        label={t('markRead')}
        disabled={!isOnline}
        busy={markRead.busy}
        onPress={() => markRead.run(update)}
        style={styles.button}
      />
      {onNextUnread && (
        <Button
          kind="primary"
          icon={CheckCheck}
          label={t('markReadAndNext')}
          disabled={!isOnline}
          onPress={markReadAndAdvance}
          style={styles.button}
        />
      )}
    </Row>
  );
}

export function UpdateStatus({ update, onNextUnread }: Props) {
  const t = useStrings();
  return (
    <Column gap={12}>
      <Row wrap justify="space-between">
        <PostingLine posting={update} workDate={update.workDate} />
        <Row wrap>
          {update.viaVoice && <Badge icon={Mic} label={t('viaVoice')} />}
          {update.readState && <ReadStateBadge readState={update.readState} />}
        </Row>
      </Row>
      <DeviceTimeNotice update={update} />
      {isUnreadByViewer(update) && <MarkReadButtons update={update} onNextUnread={onNextUnread} />}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
