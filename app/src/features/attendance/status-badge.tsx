import type { DayStatus, Timing } from '@standup/domain/vocabulary';
import CircleCheck from '@lucide/icons/icons/circle-check';
import CircleDashed from '@lucide/icons/icons/circle-dashed';
import CircleMinus from '@lucide/icons/icons/circle-minus';
import Clock from '@lucide/icons/icons/clock';
import Moon from '@lucide/icons/icons/moon';
import Sun from '@lucide/icons/icons/sun';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import { Badge } from '../../ui/badge.tsx';
import type { Glyph } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { useAttendanceStrings } from './strings.ts';

/** A status is always an icon, a word and a colour, and a person is never red. */
export const STATUS_LOOKS: Record<DayStatus | Timing, { icon: Glyph; tone: Tone }> = {
  on_time: { icon: CircleCheck, tone: 'success' },
  late: { icon: Clock, tone: 'warning' },
  present: { icon: CircleCheck, tone: 'success' },
  absent: { icon: CircleMinus, tone: 'warning' },
  pending: { icon: CircleDashed, tone: 'neutral' },
  off: { icon: Moon, tone: 'neutral' },
  holiday: { icon: Sun, tone: 'accent' },
  leave: { icon: CalendarOff, tone: 'accent' },
};

export function StatusBadge({ status }: { status: DayStatus | Timing }) {
  return <Badge {...STATUS_LOOKS[status]} label={useAttendanceStrings()(status)} />;
}
