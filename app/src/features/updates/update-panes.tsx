import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { Panes } from '../../ui/panes.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { UpdateDetail } from './update-detail.tsx';

interface Props {
  selection: { selected: string | undefined; close: () => void };
  /** What to do, while no update is chosen. */
  prompt: string;
  children: ReactNode;
}

/** A list with the chosen update as its detail. */
export function UpdatePanes({ selection: { selected, close }, prompt, children }: Props) {
  return (
    <Panes
      list={children}
      detail={!!selected && <UpdateDetail key={selected} id={selected} />}
      placeholder={<EmptyState icon={MessageSquareText} message={prompt} />}
      onCloseDetail={close}
    />
  );
}
