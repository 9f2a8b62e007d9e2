import { blockerLinesOf, linesOf } from './lines.ts';
import { type Cue, CUES } from './transcript-cues.ts';
import type { UpdateField } from './update-text.ts';

interface Segment {
  /** Null continues the field of the previous segment. */
  field: UpdateField | null;
  words: string[];
}

/** Recognisers describe sounds as `[BLANK_AUDIO]`, `*cough*`, `♪` or a sentence in parentheses. */
const SOUND_MARKER = /\[[^[\]]*\]|\*[\p{L} ]+\*|♪|(?<=^ ?|[.!?)\]] )\([^()]*\)/gu;
const HESITATION = /(?:, |^| )(?:[Uu][mh]+|[Ee]rm|er|[Hh]m+)(?:,|(?=[ .]|$))/g;
const SENTENCE_BOUNDARY = /(?<!\b(?:mrs?|ms|dr|vs|e\.g|i\.e))[.!;…](?: |$)|(?<=\?) |[。।]/i;
const CONJUNCTION = /^(?:and|but|so|okay|ok|well|yeah|alright|oh|anyway)[,:]?$/i;
/** After one of these words a cue is part of the running clause: "the next step", "not blocked by". */
const CUE_INHIBITOR =
  /^(?:the|an?|my|our|your|their|some|two|of|for|to|until|what|not|never|longer|\w+n't|is|are|was|were|be|been|being|got|get|gets|still|that|which|because|if|when|once|whether|said|think|so)$/i;
const THIRD_PERSON_BLOCKER =
  /(?:\bis|\bare|'s) (?:still )?(?:blocked (?:by|on)|blocking (?:me|us)|holding (?:me|us) up)\b/i;
/** A sentence that starts with one of these words elaborates on the previous line. */
const CONTINUATION = /^(?:It|They|He|She|That|Which|Because)\b/;

function normaliseTranscript(transcript: string): string {
  return transcript
    .replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .replaceAll('’', "'")
    .replace(SOUND_MARKER, ' ')
    .replace(HESITATION, '')
    .replace(/ +/g, ' ')
    .trim();
}

function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function isClauseStart(precedingWords: string[]): boolean {
  const previousWord = precedingWords.at(-1);
  if (previousWord === undefined || /[,:]$/.test(previousWord)) return true;
  // In "wrote and tested the importer", the word before "and" is not a clause of its own.
  return /^(?:and|but)$/i.test(previousWord) && precedingWords.length > 2;
}

/** `precedingWords` are those since the last cue, and `sentenceField` is the last field selected in the sentence. */
function listApplicableCues(precedingWords: string[], sentenceField: UpdateField | null): Cue[] {
  if (CUE_INHIBITOR.test(precedingWords.at(-1) ?? '')) return [];
  if (!isClauseStart(precedingWords)) return CUES.filter(({ position }) => position === 'anywhere');
  return CUES.filter(
    ({ position, field }) =>
      position !== 'list' || sentenceField === null || sentenceField === field,
  );
}

function matchCue(cues: Cue[], sentence: string, offset: number) {
  for (const { field, pattern } of cues) {
    pattern.lastIndex = offset;
    if (pattern.test(sentence)) return { field, endOffset: pattern.lastIndex };
  }
  return null;
}

function splitSentence(sentence: string): Segment[] {
  let segment: Segment = { field: null, words: [] };
  const segments = [segment];
  let sentenceField: UpdateField | null = null;
  let cueEndOffset = 0;

  for (const { 0: word, index: offset } of sentence.matchAll(/\S+/g)) {
    if (offset < cueEndOffset) continue;
    const cue = matchCue(listApplicableCues(segment.words, sentenceField), sentence, offset);
    if (cue) {
      segment = { field: cue.field, words: [] };
      segments.push(segment);
      sentenceField = cue.field ?? sentenceField;
      cueEndOffset = cue.endOffset;
    }
    const isLeadingConjunction = segment.words.length === 0 && CONJUNCTION.test(word);
    if (offset >= cueEndOffset && !isLeadingConjunction) segment.words.push(word);
  }
  return segments;
}

function formatLine(words: string[]): string {
  const lastIndex = words.findLastIndex((word) => !/^(?:and|but|oh|[-–—]),?$/i.test(word));
  return (
    words
      .slice(0, lastIndex + 1)
      .join(' ')
      .replace(/[,:.]{1,3}$/, '')
      // A name such as "iOS" keeps its case.
      .replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase())
  );
}

/** False when `transcript` has only whitespace, punctuation, hesitations and sound markers. */
export function hasSpeech(transcript: string): boolean {
  return hasWords(normaliseTranscript(transcript));
}

/** Splits `transcript` into lines at its English cue phrases. Text before the first cue is Finished. */
export function splitTranscript(transcript: string): Record<UpdateField, string[]> {
  const lines: Record<UpdateField, string[]> = { finished: [], next: [], blockers: [] };
  const segments = normaliseTranscript(transcript).split(SENTENCE_BOUNDARY).flatMap(splitSentence);
  let currentField: UpdateField = 'finished';

  for (const { field, words } of segments) {
    const line = formatLine(words);
    currentField = field ?? (THIRD_PERSON_BLOCKER.test(line) ? 'blockers' : currentField);
    if (!hasWords(line)) continue;
    const fieldLines = lines[currentField];
    const isContinuation = field === null && fieldLines.length > 0 && CONTINUATION.test(line);
    fieldLines.push(isContinuation ? `${fieldLines.pop()}. ${line}` : line);
  }

  return {
    finished: linesOf(lines.finished.join('\n')),
    next: linesOf(lines.next.join('\n')),
    blockers: blockerLinesOf(lines.blockers.join('\n')),
  };
}
