import type { Summary, SummaryBlocker, SummaryPerson } from '@standup/contract/summaries';
import { weekOf } from '@standup/domain/calendar-date';
import { formatDate, formatRange } from '../../ui/dates.ts';
import { useStrings } from './strings.ts';

export const STAT_GROUPS = [
  ['onTime', 'late', 'missed', 'leave'],
  ['hours', 'xp', 'focusDone', 'focusCarried'],
] as const;

/** Formats a summary as plain text, for pasting into a chat or an e-mail. */
export function useSummaryText() {
  const t = useStrings();

  function formatPerson({ name, totals: { onTime, late, missed, leave, hours } }: SummaryPerson) {
    return t('textPerson', { name, onTime, late, missed, leave, hours });
  }

  function formatBlocker({ text, person, raisedOn, resolvedOn }: SummaryBlocker) {
    const status = resolvedOn ? t('resolvedOn', { date: formatDate(resolvedOn) }) : t('open');
    const details = [person.name, t('raisedOn', { date: formatDate(raisedOn) }), status];
    return `- ${text} (${details.join(' · ')})`;
  }

  return ({ subject, week, totals, people, blockers }: Summary): string => {
    const statLines = STAT_GROUPS.map((keys) =>
      keys.map((key) => `${t(key)}: ${totals[key]}`).join(' · '),
    );
    const paragraphs = [
      [`${subject.name}, ${formatRange(weekOf(week))}`, ...statLines],
      people.filter(({ id }) => id !== subject.id).map(formatPerson),
      blockers?.length ? [t('blockers'), ...blockers.map(formatBlocker)] : [],
    ];
    return paragraphs
      .filter((lines) => lines.length > 0)
      .map((lines) => lines.join('\n'))
      .join('\n\n');
  };
}
