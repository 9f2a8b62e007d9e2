import type { Board, BoardRow } from '@standup/contract/board';
import type { Update } from '@standup/contract/updates';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { listFinishedLines, listNextLines } from '@standup/domain/update-lines';
import { escapeChatText, packMessages, splitLongLine } from './chat-text.ts';

export const MAX_CHAT_MESSAGES = 10;

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

const TIMING_LABELS = { on_time: 'on time', late: 'late' };

interface Digest {
  title: string;
  feedUrl: string;
  updates: Update[];
}

export function formatDigestTitle(teamName: string, date: CalendarDate): string {
  const dateText = DATE_FORMAT.format(new Date(date)).replace(',', '');
  return `Standup digest for ${teamName.replace(/\s+/g, ' ')}, ${dateText}`;
}

function listSections(update: Update) {
  const nextLines = listNextLines(update).map(({ text, timesCarried }) =>
    timesCarried > 1 ? `${text} (carried over ${timesCarried} times)` : text,
  );
  const blockerLines = update.blockerItems.map(({ text, status }) =>
    status === 'resolved' ? `${text} (resolved)` : text,
  );
  const sections = [
    { label: 'Finished', lines: listFinishedLines(update) },
    { label: 'Next', lines: nextLines },
    { label: 'Blockers', lines: blockerLines },
  ];
  return sections.filter(({ lines }) => lines.length > 0);
}

function formatChatUpdate(update: Update): string[] {
  return [
    `*${escapeChatText(update.author.name)}*`,
    ...listSections(update).flatMap(({ label, lines }) => [
      `_${label}_`,
      ...lines.flatMap(splitLongLine).map((line) => `• ${escapeChatText(line.trim())}`),
    ]),
  ];
}

export function formatChatMessages({ title, feedUrl, updates }: Digest): string[] {
  const paragraphs = [[`*${escapeChatText(title)}*`, feedUrl], ...updates.map(formatChatUpdate)];
  if (updates.length === 0) paragraphs.push(['No updates have been shared yet.']);

  const messages = packMessages(paragraphs);
  if (messages.length <= MAX_CHAT_MESSAGES) return messages;
  return [
    ...messages.slice(0, MAX_CHAT_MESSAGES - 1),
    `The rest is too long for chat. Read it at ${feedUrl}`,
  ];
}

function formatEmailUpdate(update: Update): string[] {
  const { author, timing, postedTime } = update;
  return [
    timing ? `${author.name} (${TIMING_LABELS[timing]}, ${postedTime})` : author.name,
    ...listSections(update).flatMap(({ label, lines }) => [
      `  ${label}`,
      ...lines.map((line) => `  - ${line}`),
    ]),
  ];
}

function formatGroup(label: string, rows: BoardRow[]): string[] {
  return rows.length > 0 ? [`${label}: ${rows.map(({ name }) => name).join(', ')}`] : [];
}

function formatBoardSummary({ onTime, late, notPosted, off, openBlockers }: Board): string[] {
  const postedCount = onTime.length + late.length;
  return [
    `${postedCount} of ${postedCount + notPosted.length} posted`,
    ...formatGroup('Late', late),
    ...formatGroup('Not posted', notPosted),
    ...formatGroup('Off', off),
    `Open blockers: ${openBlockers}`,
  ];
}

export function formatEmailBody({ title, feedUrl, updates }: Digest, board: Board): string {
  const paragraphs = [
    [title],
    formatBoardSummary(board),
    ...updates.map(formatEmailUpdate),
    [`Read and comment: ${feedUrl}`, 'You can turn this e-mail off under Team settings.'],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
