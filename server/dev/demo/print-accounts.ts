import { DEMO_ACCOUNTS, DEMO_PASSWORD, getDemoEmail } from './people.ts';

export function printDemoAccounts(): void {
  console.log(`
Demo accounts, all with the password ${DEMO_PASSWORD}
  Member      ${getDemoEmail(DEMO_ACCOUNTS.member)}
  Lead        ${getDemoEmail(DEMO_ACCOUNTS.lead)}
  Admin       ${getDemoEmail(DEMO_ACCOUNTS.admin)}
  Basic plan  ${getDemoEmail(DEMO_ACCOUNTS.basic)}
`);
}
