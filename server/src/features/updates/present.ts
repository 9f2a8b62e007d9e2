import type { Posting, ReadState, Update } from '@standup/contract/updates';
import type { DayRecord, History } from '@standup/domain/day-record';
import { blockerLinesOf } from '@standup/domain/lines';
import { leads, ownsOrLeads, type Viewer } from '@standup/domain/permissions';
import { isDelayShown } from '@standup/domain/submission';
import { type Instant, isoOf } from '@standup/domain/time';
import { type EffectiveDay, workDayOn } from '@standup/domain/work-day';
import { localDateAt, localTimeAt } from '@standup/domain/zone';
import type { UpdateDetail } from './detail-store.ts';

const NO_POSTING: Posting = {
  timing: null,
  postedAt: null,
  postedTime: null,
  synced: null,
  deviceTimeInDoubt: null,
};

type PostingRecord = Pick<
  DayRecord,
  'zone' | 'timing' | 'postedAt' | 'receivedAt' | 'deviceTimeInDoubt'
>;

export function presentPosting(record: PostingRecord | undefined, day: EffectiveDay): Posting {
  if (!record || record.postedAt === null || record.receivedAt === null) return NO_POSTING;
  const { zone, timing, postedAt, receivedAt, deviceTimeInDoubt } = record;
  return {
    timing,
    postedAt: isoOf(postedAt),
    postedTime: localTimeAt(zone, postedAt, day.deadline),
    synced: isDelayShown(postedAt, receivedAt)
      ? { date: localDateAt(zone, receivedAt), time: localTimeAt(zone, receivedAt) }
      : null,
    deviceTimeInDoubt,
  };
}

export function readStateOf({
  revision,
  readRevision,
}: {
  revision: number;
  readRevision: number | null;
}): ReadState {
  if (readRevision === null) return 'unread';
  return readRevision < revision ? 'edited_since_read' : 'read';
}

/** The update as this reader may see it. `author` must cover its work date. */
export function presentUpdate(
  { actor, now }: { actor: Viewer; now: Instant },
  update: UpdateDetail,
  author: History,
): Update {
  const isAuthor = actor.id === update.userId;
  const isAuthorOrLead = ownsOrLeads(actor, update);
  const day = workDayOn(author, update.workDate);
  const blockerLines = blockerLinesOf(update.blockers);
  return {
    id: update.id,
    author: { id: update.userId, name: update.authorName },
    workDate: update.workDate,
    finished: update.finished,
    next: update.next,
    blockers: update.blockers,
    ...(isAuthorOrLead ? presentPosting(author.recorded[day.date], day) : NO_POSTING),
    viaVoice: update.viaVoice,
    revision: update.revision,
    readState: isAuthorOrLead ? readStateOf(update) : null,
    readByLeadAt: (isAuthorOrLead && update.readByLeadAt?.toISOString()) || null,
    // A blocker is raised at the instant of posting, which teammates are not told.
    blockerItems: update.blockerItems.map((item) => ({
      ...item,
      // A later update with other readers can have reworded the record.
      text: blockerLines[update.blockerIds.indexOf(item.id)] ?? item.text,
      raisedAt: isAuthorOrLead ? isoOf(item.raisedAt) : null,
    })),
    focusDone: update.focusDone,
    focusCarried: update.focusCarried,
    comments: update.comments.map((comment) => ({
      ...comment,
      createdAt: isoOf(comment.createdAt),
    })),
    otherTexts: isAuthor ? update.otherTexts : [],
    can: {
      edit: isAuthor && now < day.closesAt,
      markRead: !isAuthor && leads(actor, update.teamId),
      resolveBlockers: ownsOrLeads(actor, { userId: update.userId, teamId: author.teamId }),
    },
  };
}
