import { isoOf } from '@standup/domain/time';
import type { EffectiveDay } from '@standup/domain/work-day';
import { localTimeAt } from '@standup/domain/zone';

/** By when a day needs a post, or why it needs none. */
export function presentDuty({ plan, leave, deadline }: EffectiveDay) {
  return {
    holidayName: plan.holidayName,
    leave: leave && { kind: leave.kind, part: leave.part },
    deadline: deadline === null ? null : isoOf(deadline),
    deadlineTime: deadline === null ? null : localTimeAt(plan.zone, deadline),
  };
}
