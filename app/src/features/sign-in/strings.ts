import { defineStrings } from '../../ui/define-strings.ts';

export const useStrings = defineStrings('signIn', {
  title: 'Sign in',
  lead: 'Use the work account that your organisation gave you.',
  identifier: 'Work email or phone',
  password: 'Password',
  submit: 'Sign in',
  unreachable: "Can't reach sign-in, try again",
  expired: 'Your session has ended. Sign in again, and anything unsent will go out.',
  deactivated: 'This account has been deactivated. Ask your organisation admin.',
  changeServer: 'Change server ({{host}})',
  connectTitle: 'Find your team',
  connectLead: "Enter the address of your organisation's Standup server. Your admin has it.",
  server: 'Server address',
  serverExample: 'standup.example.com',
  serverInvalid: 'Enter an address such as standup.example.com',
  serverUnreachable: 'No Standup server answers at this address. Check it, and your connection.',
  continue: 'Continue',
});
