import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

/** The member posts with a blocker on Monday 11 January and misses Tuesday. It is Wednesday. */
async function createTeamWithAbsence() {
  const team = await server.createOrganisation({
    member: {},
    lead: { role: 'lead', weekdays: [] },
    admin: { role: 'admin', team: null },
  });
  await server.setTime('2027-01-11T08:55:00Z');
  await team.member.postUpdate({ blockers: 'No access to staging' });
  await server.setTime('2027-01-13T08:30:00Z');
  return team;
}

test("Summary copies the team's week as text", async () => {
  const { lead } = await createTeamWithAbsence();
  const device = await renderAppAs(lead, { path: 'summary' });

  await pressButton('Copy');
  await screen.findByText('Copied');

  expect(device.copiedTexts[0].split('\n')).toEqual([
    'Core, 11 Jan – 17 Jan 2027',
    'On time: 1 · Late: 0 · Missed: 1 · Leave: 0',
    'Hours: 8 · XP: 10 · Focus done: 0 · Focus carried: 0',
    '',
    '- Lead: 0 on time, 0 late, 0 missed, 0 leave, 0 h',
    '- Member: 1 on time, 0 late, 1 missed, 0 leave, 8 h',
    '',
    'Blockers that week',
    '- No access to staging (Member · Raised Mon 11 Jan · Open)',
  ]);
});

test("Summary shows a member's own days", async () => {
  const { member } = await createTeamWithAbsence();
  await renderAppAs(member, { path: 'summary' });

  expect(await screen.findByLabelText('Tue 12 Jan, Absent')).toBeOnTheScreen();
});

test('Timesheet says that hours are scheduled', async () => {
  const { member } = await createTeamWithAbsence();
  await renderAppAs(member, { path: 'timesheet' });

  expect(await screen.findByText('Hours are scheduled, not clocked.')).toBeOnTheScreen();
});

test("Timesheet passes the team's CSV to the share sheet with its byte-order mark", async () => {
  const { lead } = await createTeamWithAbsence();
  const device = await renderAppAs(lead, { path: 'timesheet' });

  await pressButton('Export CSV');
  await pressButton('Export');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));

  const [{ name, bytes }] = device.sharedFiles;
  expect(name).toBe('timesheet-Core-2027-01-01-to-2027-01-31-days.csv');
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a correction needs a reason', async () => {
  const { member, lead } = await createTeamWithAbsence();
  await renderAppAs(lead, { path: `timesheet/${member.id}?day=2027-01-12` });

  await pressButton('Correct this day');
  await fillField('Hours', '6');
  await pressButton('Save correction');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

test('Leave lists an entry once it is saved', async () => {
  const { member } = await createTeamWithAbsence();
  await renderAppAs(member, { path: 'leave' });

  await pressButton('Enter leave');
  await pressButton('Save leave');
  await screen.findByText('Leave saved');

  expect(screen.getByText('Annual leave')).toBeOnTheScreen();
});

test('Device times drops a post once it is accepted', async () => {
  const { member, lead } = await createTeamWithAbsence();
  await member.postUpdate({ queuedMs: 86_400_000 });
  await renderAppAs(lead, { path: 'device-times' });

  await pressButton('Accept: Member, Tue 12 Jan');

  expect(await screen.findByText('No device times to review')).toBeOnTheScreen();
});

test('Attendance lock unlocks after a confirmation', async () => {
  const { admin } = await createTeamWithAbsence();
  await admin.api.corrections.setLock({ lockedThrough: '2027-01-12' });
  await renderAppAs(admin, { path: 'admin/lock' });

  await pressButton('Unlock everything');
  await pressButton('Unlock');

  expect(await screen.findByText('Nothing is locked')).toBeOnTheScreen();
});

test('the notification of a changed address opens Settings', async () => {
  const { member, admin } = await createTeamWithAbsence();
  await admin.fetch(`/api/people/${member.id}`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: `new.${member.email}` }),
  });
  await renderAppAs(member, { path: 'notifications' });

  fireEvent.press(await screen.findByText('Admin changed the address that you sign in with'));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
