import type { AccountDetails } from '../sign-in/account-details.ts';
import type { Message } from '../sign-in/channels.ts';

const SECURITY_NOTICES = {
  setup_link_issued: 'A setup link was issued for your Standup account',
  password_changed: 'Your Standup password was changed',
  two_step_removed: 'Two-step sign-in was turned off for your Standup account',
};

export type AccountMessageKind = 'invitation' | keyof typeof SECURITY_NOTICES;

/** Holds no secret: the link only fills in the address to which a code is then sent. */
function buildInvitation(account: AccountDetails, publicUrl: string): Message {
  const { name, organisationName, email, phone } = account;
  const formatSignInLink = (address: string | null) =>
    `${publicUrl}/sign-in?invited=${encodeURIComponent(address ?? '')}`;
  return {
    subject: `Join ${organisationName} on Standup`,
    emailText: [
      `Hello ${name},`,
      `${organisationName} uses Standup for daily updates, and your account is ready. Sign in here with a one-time code:`,
      formatSignInLink(email),
      `In the phone app, enter ${publicUrl} as the server address.`,
    ].join('\n\n'),
    smsText: `Join ${organisationName} on Standup: ${formatSignInLink(phone)}`,
  };
}

export function buildAccountMessage(
  kind: AccountMessageKind,
  account: AccountDetails,
  publicUrl: string,
): Message {
  if (kind === 'invitation') return buildInvitation(account, publicUrl);
  const subject = SECURITY_NOTICES[kind];
  const text = `${subject}. If you did not expect this, tell an admin of ${account.organisationName}.`;
  return { subject, emailText: text, smsText: text };
}
