import type { UpdateField } from '@standup/domain/update-text';
import type { ReactNode } from 'react';
import { Row } from '../../ui/stack.tsx';

interface Props {
  onDraft: (linesByField: Record<UpdateField, string[]>) => void;
  /** Shown beside the mic button while no recording is in progress. */
  children: ReactNode;
}

export function VoiceBar({ children }: Props) {
  return <Row gap={12}>{children}</Row>;
}
