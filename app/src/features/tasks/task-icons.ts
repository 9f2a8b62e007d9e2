import type { TaskPriority, TaskStatus } from '@standup/domain/task';
import ChevronsDown from '@lucide/icons/icons/chevrons-down';
import ChevronsUp from '@lucide/icons/icons/chevrons-up';
import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleDot from '@lucide/icons/icons/circle-dot';
import Contrast from '@lucide/icons/icons/contrast';
import Equal from '@lucide/icons/icons/equal';
import type { Glyph } from '../../ui/icon.tsx';
import type { ColorName } from '../../ui/tokens.ts';

interface IconProps {
  glyph: Glyph;
  color: ColorName;
}

export const STATUS_ICONS: Record<TaskStatus, IconProps> = {
  todo: { glyph: Circle, color: 'outline' },
  in_progress: { glyph: Contrast, color: 'warning' },
  review: { glyph: CircleDot, color: 'accent' },
  done: { glyph: CircleCheck, color: 'success' },
};

export const PRIORITY_ICONS: Record<TaskPriority, IconProps> = {
  low: { glyph: ChevronsDown, color: 'textFaint' },
  medium: { glyph: Equal, color: 'textFaint' },
  high: { glyph: ChevronsUp, color: 'warning' },
};
