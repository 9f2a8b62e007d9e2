export const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
export const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
export const MONTH_WORDS = [...MONTHS, ...MONTHS.map((month) => month.slice(0, 3)), 'sept'];
export const ORDINALS = 'first second third fourth fifth'.split(' ');
export const COUNTS = 'one two three four five six seven eight nine ten'.split(' ');
const OTHER_WORDS = 'today tonight tomorrow yesterday week weekend fortnight month quarter year';
export const DATE_WORDS = [
  ...OTHER_WORDS.split(' '),
  ...WEEKDAYS,
  ...MONTH_WORDS,
  ...ORDINALS,
  ...COUNTS,
  'weeks',
  'months',
  'ago',
  'eod',
  'eow',
  'cob',
  'play',
  'business',
];
