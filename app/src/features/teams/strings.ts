import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('teams', {
  title: 'Teams',
  choose: 'Choose a team to see its lead and members',
  empty: 'No teams yet. A team has one lead, who reads its updates.',
  noLead: 'No lead',
  noLeadWarning: "With no lead, nobody follows up on this team's updates and blockers.",
  appointLead: 'Appoint a lead',
  changeLead: 'Change lead',
  leadOf: 'Lead of {{team}}',
  appointed: '{{lead}} now leads {{team}}.',
  add: 'New team',
  editTitle: 'Edit team',
  create: 'Create team',
  name: 'Name',
  lead: 'Lead',
  leadHint: "A member becomes a lead, and can read this team's updates.",
  created: '{{name}} created.',
  saved: 'Team saved.',
});
