import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasSpeech, splitTranscript } from './split-transcript.ts';

const EMPTY_DRAFT = { finished: [], next: [], blockers: [] };

function expectDraft(transcript, expectedLines) {
  expect(splitTranscript(transcript)).toEqual({ ...EMPTY_DRAFT, ...expectedLines });
}

describe('cues select the field', () => {
  test.each([
    [
      'Fixed the Next.js build. Next, write tests. No blockers.',
      { finished: ['Fixed the Next.js build'], next: ['Write tests'] },
    ],
    [
      "Yesterday I fixed the login bug, today I'm going to write tests, I'm stuck on the VPN.",
      { finished: ['Fixed the login bug'], next: ['Write tests'], blockers: ['Stuck on the VPN'] },
    ],
    [
      'finished the login page next write tests blocked by the api keys',
      {
        finished: ['Finished the login page'],
        next: ['Write tests'],
        blockers: ['Blocked by the api keys'],
      },
    ],
    [
      'Blockers: VPN access. Next: the report. Done: the audit.',
      { finished: ['The audit'], next: ['The report'], blockers: ['VPN access'] },
    ],
    [
      'Today I fixed the export. Tomorrow I’ll deploy it.',
      { finished: ['Fixed the export'], next: ['Deploy it'] },
    ],
    ["Today I'm still waiting for the designs.", { blockers: ['Waiting for the designs'] }],
    ['Today I will be working on the invoices.', { next: ['Working on the invoices'] }],
    ["Today I'm going to the client's office.", { next: ["Going to the client's office"] }],
    ['Yesterday I have completed the import.', { finished: ['Completed the import'] }],
    ["I'm writing tests today.", { next: ['Writing tests today'] }],
    ["What I'm doing today is the landing page.", { next: ['The landing page'] }],
    ['The next step is to tag the release.', { next: ['Tag the release'] }],
    ["I'm blocked. Staging is down.", { blockers: ['Staging is down'] }],
    ['My plan for today is to ship the beta.', { next: ['Ship the beta'] }],
    ['My only blocker is that staging is down.', { blockers: ['Staging is down'] }],
    ['The release is blocked by legal.', { blockers: ['The release is blocked by legal'] }],
    ['No blockers except the slow build.', { blockers: ['The slow build'] }],
    ["I can't log in to staging.", { blockers: ["Can't log in to staging"] }],
  ])('%s', expectDraft);
});

describe('text without a cue is one Finished line', () => {
  test.each([
    'Budget review with finance',
    'Booked the demo for next week',
    'Next week is the audit',
    'Planned the next release',
    'Upgraded to Next 15',
    'Moved the button next to the title',
    "Got the keys so I'm not blocked anymore",
    'The team is not blocked by the outage',
    'Found out why the job was blocked by the firewall',
    'Cleared the blockers from the board',
    'Reviewed open blockers with Sam',
    'Discussed next steps with the client',
    'The plan is approved',
    'Wrote and tested the importer',
    'Met Dr. Rao about version 2.5',
    'iOS build is green',
    'Informe terminado y enviado',
  ])('%s', (line) => expectDraft(`${line}.`, { finished: [line] }));
});

describe('each item gets a line', () => {
  test.each([
    [
      "Yesterday I fixed the search and reviewed Sam's PR.",
      { finished: ['Fixed the search', "Reviewed Sam's PR"] },
    ],
    [
      "Today I'll write the docs and then update the changelog.",
      { next: ['Write the docs', 'Update the changelog'] },
    ],
    [
      "I'll finish the report, review two PRs, and call the vendor.",
      { next: ['Finish the report', 'Review two PRs', 'Call the vendor'] },
    ],
    ['Next. Write the docs. Call the bank.', { next: ['Write the docs', 'Call the bank'] }],
    [
      "Today I'll send Priya the notes and updated designs.",
      { next: ['Send Priya the notes and updated designs'] },
    ],
    [
      "I'm stuck on the VPN. It drops every hour.",
      { blockers: ['Stuck on the VPN. It drops every hour'] },
    ],
    [' Fixed the flaky\n checkout test.\n', { finished: ['Fixed the flaky checkout test'] }],
  ])('%j', expectDraft);
});

describe('a statement that there are no blockers adds no line', () => {
  test.each([
    'No blockers.',
    'No blockers from my side.',
    "I don't have any blockers at the moment.",
    "I'm not blocked.",
    'Nothing is blocking me.',
    'Blockers: none.',
    'Any blockers? Nope.',
  ])('%s', (statement) =>
    expectDraft(`Next, write tests. ${statement}`, { next: ['Write tests'] }),
  );
});

describe('filler is dropped', () => {
  test.each([
    'Hi team, yesterday I fixed the build.',
    'Okay, so, um, yesterday I, uh, fixed the build.',
    "Fixed the build. That's it from me, thanks.",
    "fixed the build no blockers that's all thank you",
    '[MUSIC] Fixed the build. (door closes)',
  ])('%s', (transcript) => expectDraft(transcript, { finished: ['Fixed the build'] }));
});

test.each(['', ' \n', '[BLANK_AUDIO]', ' (wind blowing)\n', '...', '♪ ♪', 'Um.'])(
  '%j has no speech',
  (transcript) => {
    expect(hasSpeech(transcript)).toBe(false);
  },
);

test('"No blockers." is speech', () => {
  expect(hasSpeech('No blockers.')).toBe(true);
});

test('the order and punctuation of the three parts do not change the draft', () => {
  const parts = [
    'yesterday I fixed the build',
    "today I'm going to write tests",
    "I'm stuck on the VPN",
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(parts, { minLength: parts.length }),
      fc.constantFrom(' ', ', ', '. ', ' and ', ', but ', '\n'),
      (shuffledParts, separator) =>
        expectDraft(shuffledParts.join(separator), {
          finished: ['Fixed the build'],
          next: ['Write tests'],
          blockers: ['Stuck on the VPN'],
        }),
    ),
  );
});

test('no content word is lost between any cues', () => {
  const phrase = fc.constantFrom(
    'next',
    'yesterday I',
    "I'll",
    'blocked by',
    'no blockers',
    'and',
    'then',
    'thanks',
    '.',
    ',',
  );
  fc.assert(
    fc.property(fc.array(phrase), (phrases) => {
      const transcript = phrases.map((text, index) => `${text} item${index}`).join(' ');
      const draftText = Object.values(splitTranscript(transcript)).flat().join(' ');
      expect(draftText.match(/item\d+/gi) ?? []).toHaveLength(phrases.length);
    }),
  );
});

test('any transcript gives non-empty lines without control characters', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }),
      (unicodeText, asciiText) => {
        const lines = Object.values(splitTranscript(unicodeText + asciiText)).flat();
        expect(lines.filter((line) => !/^\P{Control}+$/u.test(line))).toEqual([]);
      },
    ),
  );
});
