import type { ReadState, Update } from '@standup/contract/updates';
import CheckCheck from '@lucide/icons/icons/check-check';
import Mic from '@lucide/icons/icons/mic';
import PenLine from '@lucide/icons/icons/pen-line';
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
    <Row wrap style={styles.buttons}>
      <Button
        small
        {...(!onNextUnread && { kind: 'primary', icon: CheckCheck })}
        label={t('markRead')}
        disabled={!isOnline}
        busy={markRead.busy}
        onPress={() => markRead.run(update)}
        style={styles.button}
      />
      {onNextUnread && (
        <Button
          small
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
      <Row wrap>
        <Row wrap style={styles.badges}>
          <PostingLine posting={update} workDate={update.workDate} />
          {update.viaVoice && <Badge icon={Mic} label={t('viaVoice')} />}
          {update.readState && <ReadStateBadge readState={update.readState} />}
        </Row>
        {isUnreadByViewer(update) && (
          <MarkReadButtons update={update} onNextUnread={onNextUnread} />
        )}
      </Row>
      <DeviceTimeNotice update={update} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Takes the spare width of a shared line, so that the buttons grow only on a line of their own.
  badges: { flexGrow: 1000, flexShrink: 1 },
  buttons: { flexGrow: 1, flexShrink: 1, rowGap: 0 },
  button: { flexGrow: 1 },
});
