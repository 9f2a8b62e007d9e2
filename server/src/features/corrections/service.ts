import type { NewCorrection } from '@standup/contract/corrections';
import { DONE } from '@standup/contract/replies';
import { getEditRestriction } from '@standup/domain/attendance-permissions';
import { formatDateText } from '@standup/domain/date-text';
import type { ActorScope } from '../../http/context.ts';
import { invalidField } from '../../refusal.ts';
import { assertUnrestricted, loadEditor } from '../attendance/editor.ts';
import { settleDays } from '../attendance/service.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { notify } from '../notifications/service.ts';
import { once } from '../replays/service.ts';
import { isFutureDay, loadVisibleDay } from '../timesheets/day-detail.ts';
import { getEditedDay } from '../timesheets/present.ts';
import { insertCorrection } from './store.ts';

export function correctDay(outerScope: ActorScope, correction: NewCorrection) {
  const { writeId, userId, date, status, hours, reason } = correction;
  return once(
    outerScope,
    { action: 'corrections.correctDay', writeId, concerns: [userId] },
    async (scope) => {
      const { user, entry } = await loadVisibleDay(scope, userId, date);
      assertUnrestricted(getEditRestriction(await loadEditor(scope), getEditedDay(user, entry)));
      if (!entry.tracked)
        throw invalidField('date', `No attendance is kept for ${user.name} on this date`);
      if (await isFutureDay(scope, userId, entry))
        throw invalidField('date', 'A day can be corrected once it has begun');

      await insertCorrection(scope.db, correction, scope.actor.id, new Date(scope.now));
      await settleDays(scope, [userId], { from: date, to: date });
      const change = `from ${entry.status}, ${entry.hours} h to ${status}, ${hours} h`;
      await recordAuditEvents(scope, {
        action: 'attendance.corrected',
        summary: `Corrected ${formatDateText(date)} for ${user.name} ${change}: ${reason}`,
        subjectId: userId,
      });
      await notify(scope, [userId], {
        kind: 'day_corrected',
        subjectId: userId,
        date,
        excerpt: reason,
      });
      return DONE;
    },
  );
}
