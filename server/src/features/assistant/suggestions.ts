import type { Viewer } from '@standup/domain/permissions';

const MEMBER_SUGGESTIONS = [
  'What are my open tasks?',
  'Do I work this Saturday?',
  "What's due this week?",
  'Who is off today?',
  'When is the next holiday?',
  'How many hours have I worked this week?',
  "What's my streak?",
];

const LEAD_SUGGESTIONS = [
  'Who has not posted today?',
  'Who posted late today?',
  'What are the open blockers?',
  'Who is off this week?',
  'What are my open tasks?',
  'Do I work this Saturday?',
  'When is the next holiday?',
];

export function listSuggestions({ role, teamId, ledTeamIds }: Viewer): string[] {
  const overseesTeam = ledTeamIds.length > 0 || (role === 'admin' && teamId !== null);
  return overseesTeam ? LEAD_SUGGESTIONS : MEMBER_SUGGESTIONS;
}
