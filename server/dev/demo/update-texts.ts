export type Discipline = keyof typeof WORK_ITEMS;

/** A person works through their discipline's list in order. */
export const WORK_ITEMS = {
  mobile: [
    'Checkout screen: saved cards list (APP-412)',
    'Fix the keyboard covering the promo code field',
    'Offline basket sync',
    'Deep links for order tracking (APP-431)',
    'Crash on Android 12 when rotating the map',
    'Pull to refresh on the orders list',
    'Screen reader labels for the basket',
    'Release notes and store build for 4.8',
    'Image caching on the product grid',
    'Review the address autocomplete PR',
    'Dark mode for receipts (APP-447)',
    'Cut cold start time on older phones',
    'Push notification opt-in prompt',
  ],
  backend: [
    'Idempotency keys on the refunds endpoint (PAY-208)',
    'Backfill tax codes for EU orders',
    'Retry policy for courier webhooks',
    'Index for the slow order history query',
    'Contract tests for the invoices API',
    'Split the pricing module out of checkout',
    'Rate limits for partner API keys (PAY-233)',
    'Remove the v1 basket endpoints',
    'Rounding bug in partial refunds (PAY-240)',
    'Design doc for stock reservations',
    'Pagination for the payouts export',
  ],
  design: [
    'Wireframes for the returns flow',
    'Five usability sessions on checkout',
    'Empty states for order history',
    'Icon audit across the app',
    'Prototype of delivery slot picking',
    'Write up the checkout research findings',
    'Contrast fixes in the dark palette (DES-77)',
    'Hand-off specs for gift cards',
    'Onboarding illustrations, second pass',
    'Copy review with support',
    'Tablet layout for the product page',
  ],
  quality: [
    'Regression pass on release 4.8',
    'Automate the guest checkout journey (QA-154)',
    'Reproduce the double charge report',
    'Test plan for the returns flow',
    'Fix the flaky delivery slot test',
    'Exploratory testing on foldables',
    'Triage the week’s support tickets',
    'Load test for the sale weekend',
    'Verify the refund rounding fix (PAY-240)',
    'Accessibility check of onboarding',
    'Refresh the staging test data',
  ],
  infrastructure: [
    'Upgrade the staging database (OPS-91)',
    'Alerts for queue depth',
    'Rotate the TLS certificates',
    'Restore drill from last night’s backup',
    'Move CI runners to the new pool',
    'Cut log volume from the search service',
    'Post-mortem for Tuesday’s slow checkout',
    'Autoscaling limits for the sale (OPS-104)',
    'Patch the bastion hosts',
    'Runbook for database failover',
    'Cost report by team',
  ],
  management: [
    'Sprint planning and backlog tidy-up',
    'One-to-ones',
    'Roadmap draft for next quarter',
    'Interview two backend candidates',
    'Agree the release date with marketing',
    'Retro notes and follow-ups',
    'Budget review with finance',
    'Onboarding plan for the new starter',
    'Vendor call about courier pricing',
  ],
};

export const BLOCKER_TEXTS = [
  'Waiting for sandbox credentials from the payment provider',
  'Staging is down after last night’s deploy',
  'Need a decision on the returns policy wording',
  'My PR has had no review for two days',
  'No access to the analytics dashboard',
  'The courier API keeps timing out in test',
  'Legal has not approved the consent text',
  'The test phone is with another team',
];

export const BLOCKER_COMMENTS = [
  'I’ll chase this today and let you know by lunch.',
  'Thanks for flagging it. Can you pick up something else meanwhile?',
  'I’ve raised this with their lead.',
];

export const PROGRESS_COMMENTS = [
  'Nice work. Could you show this at the next demo?',
  'Good to see that one closed.',
  'Do you want a second pair of eyes on the next one?',
  'Please add a line about this to the release notes.',
];

export const COMMENT_REPLIES = [
  'Thanks!',
  'Sounds good, thank you.',
  'Thanks, let’s talk after lunch.',
];
