import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('leaderboard', {
  title: 'Leaderboard',
  team: 'Team',
  noTeam: 'The leaderboard ranks a team, and you are not in one yet',
  noXp: 'No XP earned in this week',
  noRank: '–',
  you: 'You',
  xp: '{{xp}} XP',
  ownRank: '#{{rank}}',
  outOf: 'of {{count}} in {{team}}',
  inFirst: 'Top of the week',
  inJointFirst: 'Joint top of the week',
  behindNext: '{{xp}} XP behind #{{rank}}',
  streak: '{{count}}-day streak',
  entryLabel: 'Rank {{rank}}: {{name}}, {{xp}} XP',
  ownEntryLabel: 'Rank {{rank}}: {{name}} (you), {{xp}} XP',
  footnote: 'XP counts from Monday to Sunday. Streaks are as of today.',
  game: 'Daily game',
  gameReward: 'A short puzzle for {{xp}} XP',
});
