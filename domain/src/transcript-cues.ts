import type { UpdateField } from './update-text.ts';

/** A phrase that starts a new line of the draft. */
export interface Cue {
  /** The field of the new line. Null keeps the current field. */
  field: UpdateField | null;
  /**
   * `clause`: only at the start of a sentence, after a comma or after a conjunction.
   * `list`: as `clause`, and only if no earlier cue of the sentence selected another field.
   */
  position: 'anywhere' | 'clause' | 'list';
  /** The matched text is dropped. Text in a lookahead stays in the line. */
  pattern: RegExp;
}

function createCue(field: Cue['field'], position: Cue['position'], source: string): Cue {
  return { field, position, pattern: new RegExp(source, 'iy') };
}

/** Turns comma-separated phrases into a regular expression group that matches any of them. */
function createGroup(phrases: string): string {
  return `(?:${phrases.split(/,\s+/).join('|')})`;
}

// The patterns run on sentences that have single spaces and no final full stop.
const SEPARATOR = '(?:[,:]? |[,:?]?$)';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const PAST_TIME = createGroup(
  `yesterday(?: morning| afternoon| evening)?, last (?:night|week|${WEEKDAY})`,
);
const FUTURE_TIME = createGroup('(?:for |later )?today, (?:for )?tomorrow, this afternoon');
const OTHER_TIME = createGroup(
  `this morning, earlier(?: today)?, so far, (?:right )?now, next, on ${WEEKDAY}`,
);
const TIME = `(?:(?:${PAST_TIME}|${FUTURE_TIME}|${OTHER_TIME}),? )?`;
const ADVERBS = `(?:${createGroup(`also, still, just, finally, currently, mostly, mainly, probably, then,
  already, really, completely, totally, a bit, a little, kind of`)} ){0,3}`;
const SUBJECT = '(?:i|we)';
const SUBJECT_IS = `${createGroup("i'm, im, i am, we're, we are")} ${ADVERBS}`;
const SUBJECT_HAS = `${SUBJECT}(?:'ve| have| had)? ${ADVERBS}`;
const TOPIC = '(?:as for |in terms of |regarding |for )?';
const COPULA = "(?:'s| is| are)(?: to| that)?";

const PAST_VERB = `${createGroup(`finished, completed, fixed, shipped, merged, deployed, released,
  reviewed, wrote, rewrote, built, added, removed, updated, upgraded, tested, closed, resolved, sent,
  made, did, met, ran, spent, worked, wrapped, implemented, refactored, migrated, created, drafted,
  prepared, investigated, debugged, paired, helped, attended, cleaned, published, submitted,
  delivered, launched, documented, designed, presented, interviewed, answered, started, sorted`)} `;
const BASE_VERB = createGroup(`finish, fix, ship, merge, deploy, review, write, build, add, update,
  test, send, call, meet, run, prepare, draft, start, check, book, pair, pick, look`);
const BLOCKED = createGroup(
  'blocked\\b, stuck\\b, waiting (?:on|for) , held up\\b, unable to , struggling ',
);
const BLOCKER = createGroup('blockers?, roadblocks?, impediments?');
const NO_BLOCKERS =
  createGroup(`(?:${SUBJECT_HAS}(?:got )?|there(?:'s| is| are) )?no (?:real |major |other |new )?${BLOCKER},
  ${SUBJECT} (?:don't|do not) have any ${BLOCKER}, nothing(?:'s| is)? (?:blocking|stopping)(?: me| us)?`);
const NO_PROBLEMS = createGroup(
  `(?:${SUBJECT_IS})?not (?:blocked|stuck)(?: (?:on|by) anything)?, no (?:issues|problems)`,
);
const AT_PRESENT = `(?: ${createGroup(`today, so far, for now, right now, as of now, at the moment, currently,
  yet, at all, really, here, for me, (?:from|on) my (?:side|end)`)}){0,2}`;
const GREETING = `${createGroup('hi, hello, hey, (?:good )?morning, good (?:afternoon|evening)')}(?:,? (?:team|all|everyone|everybody|guys|folks))?`;
const CLOSING =
  createGroup(`that(?:'s| is) (?:about )?(?:it|all|me)(?: (?:from|for) (?:me|my side|today|now))?,
  (?:thanks|thank you)(?: all| everyone| team)?, cheers, bye`);
/** The end of a statement, also where the transcript has no punctuation. */
const STATEMENT_END = `(?=,|$| (?:and|but|so|i|we|today|yesterday|next|${CLOSING})\\b)`;
/** After these, "next" is an adjective or a name, as in "next week" and "Next JS". */
const NEXT_NOUN =
  createGroup(`week, weekend, month, quarter, year, sprint, release, version, time, day,
  few, couple, steps?, ${WEEKDAY}, to, door, js, dot, \\d+`);

/** In order of priority: at each word, the first cue that matches is used. */
export const CUES: Cue[] = [
  createCue(
    'blockers',
    'anywhere',
    `${NO_BLOCKERS}${AT_PRESENT},? (?:except(?: for| that)?|apart from|other than) `,
  ),

  // Statements that add nothing to the draft.
  createCue(null, 'anywhere', `${NO_BLOCKERS}${AT_PRESENT}${STATEMENT_END}`),
  createCue(null, 'clause', `${NO_PROBLEMS}${AT_PRESENT}${STATEMENT_END}`),
  createCue(
    null,
    'clause',
    `(?:${GREETING}|${CLOSING}|(?:here's|here is) my update)${STATEMENT_END}`,
  ),

  createCue('blockers', 'clause', `(?:${SUBJECT_IS})?blocked(?:[,:] |:?$)`),
  createCue('blockers', 'anywhere', `${TIME}${SUBJECT_IS}(?=${BLOCKED})`),
  createCue('blockers', 'anywhere', `${ADVERBS}(?=blocked (?:by|on) )`),
  createCue(
    'blockers',
    'anywhere',
    `(?:my |the |our |one |another )?(?:only |main |biggest |other )?${BLOCKER}${COPULA}${SEPARATOR}`,
  ),
  createCue('blockers', 'clause', `${ADVERBS}(?=(?:stuck|waiting) (?:on|for|with) )`),
  createCue(
    'blockers',
    'clause',
    `(?:${SUBJECT} )?${ADVERBS}(?=can't |cannot |need (?:some )?help )`,
  ),
  createCue(
    'blockers',
    'clause',
    `(?:${SUBJECT_HAS}(?:got )?)?(?:a|one|two|any) ${BLOCKER}(?:[,:] |[:?]?$)`,
  ),
  createCue('blockers', 'clause', `${TOPIC}${BLOCKER}${SEPARATOR}`),
  createCue('blockers', 'anywhere', 'blockers[,:]? (?!with |in |from |for |on |that |and )'),
  createCue('blockers', 'anywhere', `what(?:'s| is) blocking (?:me|us)${COPULA}${SEPARATOR}`),

  createCue(
    'next',
    'anywhere',
    `${TIME}${SUBJECT_IS}(?:(?:going|planning|hoping|about) to|gonna|planning on) ${ADVERBS}(?!the |an? )(?:be (?=\\w+ing ))?`,
  ),
  createCue(
    'next',
    'anywhere',
    `${TIME}${SUBJECT}(?:'ll| will| shall| plan to| intend to| aim to) ${ADVERBS}(?:be (?=\\w+ing ))?`,
  ),
  createCue('next', 'clause', `${TIME}${SUBJECT} ${ADVERBS}(?:need|want|have|hope) to `),

  createCue('finished', 'anywhere', `${PAST_TIME},? ${SUBJECT} (?:have (?=${PAST_VERB}))?`),
  createCue('finished', 'anywhere', `what ${SUBJECT} did (?:${PAST_TIME} )?(?:was|is) `),
  createCue(
    'finished',
    'anywhere',
    `${TIME}(?:${SUBJECT_HAS}(?=finished |completed )|${SUBJECT_IS}(?=done with ))`,
  ),
  createCue('finished', 'anywhere', `today,? ${SUBJECT_HAS}(?=${PAST_VERB})`),
  createCue('finished', 'clause', `${TIME}${SUBJECT_HAS}(?=${PAST_VERB})`),
  createCue('finished', 'list', `${TIME}${ADVERBS}(?=${PAST_VERB})`),
  createCue(
    'finished',
    'clause',
    `${TOPIC}${PAST_TIME}${SEPARATOR}|(?:finished|done|completed)(?:[,:] |:?$)`,
  ),

  createCue(
    'next',
    'anywhere',
    `(?:${FUTURE_TIME}|next),? (?:${SUBJECT_IS}|${SUBJECT} (?:(?:need|want|have|hope) to )?)`,
  ),
  createCue(
    'next',
    'anywhere',
    `(?:my|today's) (?:plan|focus|goal)(?: ${FUTURE_TIME})?${COPULA}${SEPARATOR}`,
  ),
  createCue(
    'next',
    'clause',
    `${TIME}(?:the )?(?:plan|goal)(?: ${FUTURE_TIME}${COPULA}| is to)${SEPARATOR}`,
  ),
  createCue(
    'next',
    'anywhere',
    `what ${SUBJECT_IS}(?:doing|working on) (?:${FUTURE_TIME}|next) is `,
  ),
  createCue('next', 'anywhere', `(?:next up|up next)(?:${COPULA})?${SEPARATOR}`),
  createCue('next', 'clause', `(?:my |the )?next steps?(?:${COPULA})?${SEPARATOR}`),
  createCue('next', 'anywhere', `next(?:[,:] |${COPULA} | (?!${NEXT_NOUN}\\b))`),
  createCue('next', 'clause', `${TOPIC}${FUTURE_TIME}(?:${COPULA})?${SEPARATOR}|next:?$`),
  createCue(
    'next',
    'clause',
    `${TIME}${SUBJECT_IS}(?=(?:working|continuing|starting|focusing|picking|moving) )`,
  ),
  createCue('next', 'clause', `${SUBJECT_IS}(?=\\w+ing [^,]{0,80}${FUTURE_TIME}(?:,|$))`),
  createCue('next', 'clause', '(?:going to|gonna|planning to) (?!the |an? )'),

  // Another item in the same field.
  createCue(null, 'clause', `(?=${BASE_VERB} (?:the|an?|my|our|some|two|three|up|with|into) )`),
  createCue(null, 'clause', `(?:then|also|after that|plus),? (?:${SUBJECT} (?=\\w+ed ))?`),
];
