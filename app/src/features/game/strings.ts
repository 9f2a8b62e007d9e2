import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('game', {
  title: 'Daily game',
  reward: '{{xp}} XP',
  grid: 'Puzzle grid',
  instruction: 'Tap once for a circle, twice for a diamond',
  cellsLeft_one: '1 cell left',
  cellsLeft_other: '{{count}} cells left',
  undo: 'Undo',
  clear: 'Clear',
  check: 'Check solution',
  checkNeedsConnection: 'All filled in. It will be checked when you are back online.',
  solved: 'Solved',
  solvedDetail: 'New puzzle tomorrow',
  xpGained: '+{{xp}} XP',
  openLeaderboard: 'See the leaderboard',

  three_adjacent: 'Three of one shape are side by side',
  unbalanced_line: 'A line has more than three of one shape',
  broken_link: 'Two cells break the sign between them',

  howToPlay: 'How to play',
  balanceRule: 'Each row and column has three circles and three diamonds.',
  tripleRule: 'Never three of one shape side by side, across or down.',
  sameRule: 'An equals sign joins two of the same shape.',
  differentRule: 'A cross joins two different shapes.',
  noGuessing: 'There is one solution, and you never need to guess.',
  keyboardHelp: 'Arrow keys move. Space changes a cell, 1 and 2 set it, and Backspace clears it.',

  cellLabel: 'Row {{row}}, column {{column}}: {{content}}',
  circle: 'circle',
  diamond: 'diamond',
  empty: 'empty',
  given: 'fixed',
  inViolation: 'breaks a rule',
  same: 'same as row {{row}} column {{column}}',
  different: 'different from row {{row}} column {{column}}',
});
