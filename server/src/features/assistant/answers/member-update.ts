import type { Update } from '@standup/contract/updates';
import { addDays, type CalendarDate } from '@standup/domain/calendar-date';
import { mayReadUpdate, ownsOrLeads } from '@standup/domain/permissions';
import { listFinishedLines, listNextLines } from '@standup/domain/update-lines';
import { getUpdate } from '../../updates/service.ts';
import { getSingleDay } from '../matcher/date-resolvers.ts';
import { findUserUpdates } from '../store.ts';
import { type Answer, type AnswerRequest, checkPeriod, getElapsedPart } from './request.ts';
import { formatList, formatPeriod, formatWithDetails } from './wording.ts';

const MAX_DAYS = 31;
const DEFAULT_DAYS = 14;

function describeUpdate(update: Update, subject: string, today: CalendarDate): Answer {
  const sections = {
    Finished: listFinishedLines(update),
    Next: listNextLines(update).map(({ text }) => text),
    Blockers: update.blockerItems.map(({ text, status }) =>
      formatWithDetails(text, [status === 'resolved' && status]),
    ),
  };
  const sectionLines = Object.entries(sections)
    .filter(([, items]) => items.length > 0)
    .flatMap(([heading, items]) => formatList(heading, items));
  return {
    lines: [
      `${subject} posted ${formatPeriod(getSingleDay(update.workDate), today)}.`,
      ...sectionLines,
    ],
    link: { screen: 'Update', params: { id: update.id } },
  };
}

/** Gives the latest readable update in the period, of the named person or else of the actor. */
export async function answerMemberUpdate(request: AnswerRequest): Promise<Answer> {
  const { scope, has, today, namedPeople } = request;
  const { db, actor } = scope;
  const period = getElapsedPart(
    request.period ?? { from: addDays(today, 1 - DEFAULT_DAYS), to: today },
    today,
  );
  const periodAnswer = checkPeriod(period, today, MAX_DAYS);
  if (periodAnswer) return periodAnswer;
  if (namedPeople.length > 1) {
    return {
      lines: formatList(
        'Ask again with one full name',
        namedPeople.map(({ name }) => name),
      ),
    };
  }

  const author = has('person') ? namedPeople[0] : { ...actor, name: 'you' };
  const updates = author ? await findUserUpdates(db, author.id, period) : [];
  const latest = updates.find((update) => mayReadUpdate(actor, update));
  if (latest) {
    const update = await getUpdate(scope, latest.id);
    return describeUpdate(update, latest.userId === actor.id ? 'You' : update.author.name, today);
  }

  const periodText = formatPeriod(period, today);
  if (author && ownsOrLeads(actor, { userId: author.id, teamId: author.teamId })) {
    return { lines: [`I found no update from ${author.name} ${periodText}.`] };
  }
  // One answer for an unknown name, another team, an unshared update and a day without a post.
  return { lines: [`I found no update that you can read from anyone by that name ${periodText}.`] };
}
