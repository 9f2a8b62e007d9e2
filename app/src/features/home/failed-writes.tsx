import { useState } from 'react';
import type { WaitingWrite } from '../../data/queued-write.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useOutbox } from '../../data/use-waiting-writes.ts';
import { Button } from '../../ui/button.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { Row } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

function FailedWrite({ write }: { write: WaitingWrite }) {
  const t = useStrings();
  const { outbox } = useSession();
  const [discarding, setDiscarding] = useState(false);
  const text = outbox.kindOf(write)?.textOf(write.input) ?? '';
  const retry = useAction(() => outbox.retry(write));

  return (
    <Notice tone="danger" message={t('notSaved', { reason: write.failure?.message })}>
      <Text preset="secondary" selectable numberOfLines={12}>
        {text}
      </Text>
      <Row wrap>
        <Button small ground="surface" label={t('retry')} busy={retry.busy} onPress={retry.run} />
        <CopyButton small ground="surface" label={t('copy')} text={text} />
        <Button small kind="danger" label={t('discard')} onPress={() => setDiscarding(true)} />
      </Row>
      {discarding && (
        <ConfirmSheet
          destructive
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={t('discard')}
          onConfirm={() => void outbox.discard(write)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Notice>
  );
}

interface Props {
  /** A prefix of the write kinds to include, such as `tasks.`. */
  under?: string;
  /** For a part of a screen that does not scroll. The others appear as these are resolved. */
  maxCount?: number;
}

/** The writes that the server rejected or failed to process, with their text. */
export function FailedWrites({ under: kindPrefix = '', maxCount }: Props) {
  return useOutbox()
    .filter(({ failure, kind }) => failure && kind.startsWith(kindPrefix))
    .slice(0, maxCount)
    .map((write) => <FailedWrite key={write.writeId} write={write} />);
}
