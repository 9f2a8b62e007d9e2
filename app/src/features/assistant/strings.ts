import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('assistant', {
  title: 'Assistant',
  welcome: 'Ask about your work or team',
  welcomeDetail: 'Answers use only what you can already see in this app.',
  suggestions: 'Suggested questions',
  conversation: 'Conversation',
  question: 'Ask a question',
  needsConnection: 'The assistant needs a connection',
  send: 'Send',
  answering: 'Looking that up…',
  earlier: 'Show earlier questions',
  clear: 'Clear history',
  clearWarning: 'Your questions and their answers will be deleted on every device.',
  confirmClear: 'Delete history',

  openHome: 'View Home',
  openBoard: 'View team board',
  openTasks: 'View tasks',
  openBlockers: 'View blockers',
  openLeaderboard: 'View leaderboard',
  openTimesheet: 'View timesheet',
  openLeave: 'View leave',
  openUpdate: 'View update',
});
