import type { Intent } from '@standup/contract/assistant';
import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { type HasConcept, listConcepts } from './concepts.ts';
import type { DateReference } from './date-resolvers.ts';
import { correctSpelling, getConcepts, groupIntoTerms } from './lexicon.ts';
import { matchIntent } from './match-intent.ts';
import { extractPeople, extractTeams, type Named } from './names.ts';
import { extractPeriod } from './period.ts';
import { removeSmallTalk } from './small-talk.ts';
import { splitIntoWords } from './words.ts';

export interface Member extends Named {
  teamId: string;
}

export interface Team extends Named {
  members: Member[];
}

export interface QuestionContext {
  /** The teams whose names, and whose members' names, the asker may see. */
  teams: Team[];
  localDate: CalendarDate;
  /** Differs from `localDate` after midnight on a night shift. */
  workDate: CalendarDate;
}

export interface Question {
  intent: Intent;
  has: HasConcept;
  /** The date that "today" means for this intent. */
  today: CalendarDate;
  period: DateRange | null;
  /** Empty with the concept `person` when the name is not in the context's teams. */
  namedPeople: Member[];
  namedTeams: Team[];
  /** The words of a well-known holiday's name, such as Diwali. */
  holidayNameWords: string[];
}

/** These intents read records, which are filed by work date and never lie in the future. */
const RECORD_INTENTS: Intent[] = [
  'not_posted',
  'posted_late',
  'member_update',
  'my_hours',
  'my_streak_xp',
];

function getDateReference(
  intent: Intent,
  isPastTense: boolean,
  context: QuestionContext,
): DateReference {
  if (RECORD_INTENTS.includes(intent)) return { today: context.workDate, direction: 'past' };
  return { today: context.localDate, direction: isPastTense ? 'past' : 'future' };
}

export function parseQuestion(text: string, context: QuestionContext): Question {
  const members = context.teams.flatMap((team) => team.members);
  const teamMatch = extractTeams(splitIntoWords(removeSmallTalk(text)), context.teams);
  const peopleMatch = extractPeople(teamMatch.words, members);
  const terms = groupIntoTerms(peopleMatch.words.map(correctSpelling));

  // The intent depends on the dates and the dates' direction on the intent, so they are read twice.
  const dateMatch = extractPeriod(terms, { today: context.localDate, direction: 'future' });
  const concepts = listConcepts(dateMatch.terms, dateMatch.period, context.localDate);
  const has: HasConcept = (...candidates) =>
    candidates.some((concept) => concepts.includes(concept));
  const intent = dateMatch.hasInvalidDate ? 'unknown' : matchIntent(concepts);

  const isPastTense = terms.some((term) => ['did', 'was', 'were'].includes(term));
  const reference = getDateReference(intent, isPastTense, context);
  return {
    intent,
    has,
    today: reference.today,
    period: extractPeriod(terms, reference).period,
    namedPeople: peopleMatch.people,
    namedTeams: teamMatch.teams,
    holidayNameWords:
      terms.find((term) => getConcepts(term).includes('festival'))?.split('_') ?? [],
  };
}
