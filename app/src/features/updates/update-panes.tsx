import MessageSquareText from '@lucide/icons/icons/message-square-text';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Panes } from '../../ui/panes.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';
import { UpdateDetail } from './update-detail.tsx';

interface Props {
  selection: { selected: string | undefined; close: () => void };
  /** Shown in the detail pane while no update is selected. */
  prompt: string;
  /** Opens the next unread update, from the placeholder or with "Mark read and next". */
  onNextUnread?: () => void;
  children: ReactNode;
}

/** A list with the selected update as its detail. */
export function UpdatePanes({
  selection: { selected, close },
  prompt,
  onNextUnread,
  children,
}: Props) {
  const t = useStrings();
  const startButton = onNextUnread && (
    <Button small label={t('openFirstUnread')} onPress={onNextUnread} />
  );
  return (
    <Panes
      list={children}
      detail={
        !!selected && <UpdateDetail key={selected} id={selected} onNextUnread={onNextUnread} />
      }
      placeholder={<EmptyState icon={MessageSquareText} message={prompt} action={startButton} />}
      onCloseDetail={close}
    />
  );
}
