import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Panes } from '../../ui/panes.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { UpdateDetail } from './update-detail.tsx';

interface Props {
  selection: { selected: string | undefined; close: () => void };
  /** Shown in the detail pane while no update is selected. */
  prompt: string;
  /** Adds "Mark read and next" to the detail. */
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
  return (
    <Panes
      list={children}
      detail={
        !!selected && <UpdateDetail key={selected} id={selected} onNextUnread={onNextUnread} />
      }
      placeholder={<EmptyState icon={MessageSquareText} message={prompt} />}
      onCloseDetail={close}
    />
  );
}
