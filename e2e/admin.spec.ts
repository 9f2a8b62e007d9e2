import { ADMIN, createEmail, createWeekdayShifts } from '../server/test/administration.ts';
import {
  expect,
  expectNoAccessibilityViolations,
  TABLET_VIEWPORT,
  test,
} from './support/fixtures.ts';

function getButton(container, name) {
  return container.getByRole('button', { name, exact: true });
}

/** Opens the picker field `label`, then selects the option whose name contains `optionName`. */
async function selectOption(page, label, optionName, search) {
  await getButton(page, new RegExp(`^${label}: `))
    .last()
    .click();
  const picker = page.getByRole('dialog', { name: label, exact: true });
  if (search) await picker.getByRole('searchbox').fill(search);
  await picker.getByRole('radio', { name: optionName }).click();
}

async function selectHour(page, label, hour) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click();
  await getButton(page, 'Done').click();
}

test('the checklist leads a new admin through setup and then disappears', async ({
  server,
  page,
  openAs,
}) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await openAs(admin);
  await getButton(page, /^Set up Example/).click();
  await expect(page.getByText('0 of 4 done')).toBeVisible();

  await getButton(page, 'Confirm time zone and holidays').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Change saved.')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Create a team').click();
  await getButton(page, 'New team').first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Platform');
  await getButton(page, 'Create team').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('2 of 4 done')).toBeVisible();

  await getButton(page, 'Invite or import people').click();
  await getButton(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await page.getByRole('textbox', { name: 'Work email' }).fill(createEmail());
  await selectOption(page, 'Team', 'Platform');
  await page.getByRole('radio', { name: 'Lead' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, /^Asha Rao/)).toContainText('Lead');
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^People/)).toContainText('2');
  await expect(page.getByRole('group', { name: 'Get started' })).toBeHidden();
});

test('the no-shift flag leads to setting an overnight shift for a selection', async ({
  server,
  page,
  openAs,
}) => {
  const { admin, asha } = await server.createOrganisation({
    admin: ADMIN,
    asha: { weekdays: [] },
    bruno: { weekdays: [] },
  });
  await openAs(admin, '/admin');

  await getButton(page, /^2 people have no shift/).click();
  await expect(getButton(page, /^Bruno/)).toBeVisible();
  await getButton(page, 'Select people').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Set shift').click();
  await selectHour(page, 'Start', '22');
  await selectHour(page, 'End', '06');
  await getButton(page, 'Save').click();

  await expect(
    page.getByText('Shift saved for 2 people. It applies from Friday 8 January.'),
  ).toBeVisible();
  const { shifts } = await admin.api.people.get({ id: asha.id });
  expect(shifts).toEqual(createWeekdayShifts('22:00', '06:00'));
});

test('the no-lead flag leads to appointing a lead', async ({ server, page, openAs }) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN, asha: {}, bruno: {} });
  await openAs(admin, '/admin');

  await getButton(page, /^1 team has no lead/).click();
  await getButton(page, /^Core/).click();
  await getButton(page, 'Appoint a lead').click();
  await page.getByRole('radio', { name: 'Bruno' }).click();

  await expect(page.getByRole('group', { name: 'Lead' })).toContainText('Bruno');
});

test('the last-day flag leads to deactivating a leaver', async ({ server, page, openAs }) => {
  const { admin, asha } = await server.createOrganisation({ admin: ADMIN, asha: {} });
  await admin.api.people.update({ id: asha.id, lastDay: '2027-01-11' });
  await server.setTime('2027-01-13T09:00:00Z');
  await openAs(admin, '/admin');

  await getButton(page, /^1 person is past their last day/).click();
  await getButton(page, /^Asha/).click();
  await getButton(page, 'Deactivate').click();
  await getButton(page.getByRole('dialog'), 'Deactivate').click();

  await expect(getButton(page, 'Reactivate')).toBeVisible();
});

test('a cutoff change says from when it applies', async ({ server, page, openAs }) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await server.setTime('2027-01-12T11:00:00Z');
  await openAs(admin, '/admin/organisation');

  await page.getByRole('textbox', { name: 'On-time cutoff' }).fill('15');
  await getButton(page, 'Save').click();

  await expect(page.getByText('It applies from Wednesday 13 January.')).toBeVisible();
});

test("a location's time zone and holidays are picked from lists", async ({
  server,
  page,
  openAs,
}) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await openAs(admin, '/admin/locations');

  await getButton(page, 'New location').first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pune');
  await selectOption(page, 'Time zone', 'Asia/Kolkata', 'india');
  await selectOption(page, 'Holiday country', /^India$/, 'india');
  await getButton(page, 'Add location').click();

  await expect(getButton(page, /^Pune/)).toContainText('Asia/Kolkata');
  expect((await admin.api.locations.list()).items).toMatchObject([{ holidayCountry: 'IN' }]);
});

test('a duplicate e-mail address gets an error at its field', async ({ server, page, openAs }) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await openAs(admin, '/admin/people/invite');

  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await page.getByRole('textbox', { name: 'Work email' }).fill(admin.email);
  await getButton(page, 'Send invitation').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Another account already uses this email address',
  );
  await expect(page.getByRole('textbox', { name: 'Work email' })).toBeFocused();
});

test('closing an edited form needs confirmation', async ({ server, page, openAs }) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await openAs(admin, '/admin/people');
  await getButton(page, 'Invite').click();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Asha');

  await page.keyboard.press('Escape');
  await getButton(page, 'Cancel').click();
  await expect(nameField).toHaveValue('Asha');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(nameField).toBeHidden();
});

test('on a tablet, an edit shows in the list and in the detail', async ({
  server,
  page,
  openAs,
}) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN, asha: {} });
  await page.setViewportSize(TABLET_VIEWPORT);
  await openAs(admin, '/admin/people');

  await getButton(page, /^Asha/).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Rao');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
  await expect(getButton(page, /^Asha Rao/)).toBeVisible();
});

test("deactivation and reactivation appear in the person's history", async ({
  server,
  page,
  openAs,
}) => {
  const { admin, asha } = await server.createOrganisation({ admin: ADMIN, asha: {} });
  await openAs(admin, `/admin/people?person=${asha.id}`);

  await getButton(page, 'Deactivate').click();
  await getButton(page.getByRole('dialog'), 'Deactivate').click();
  await getButton(page, 'Reactivate').click();
  await expect(getButton(page, 'Change shift')).toBeVisible();
  await getButton(page, 'History of changes').press('Enter');

  await expect(page.getByText(/^(Re|De)activated Asha/)).toHaveText([
    'Reactivated Asha',
    'Deactivated Asha, with 8 Jan 2027 as the last day',
  ]);
});

test('scrolling the people list loads further pages', async ({ server, page, openAs }) => {
  const entries = Array.from({ length: 110 }, (_, index) => [`user${100 + index}`, {}]);
  const { admin } = await server.createOrganisation({
    admin: ADMIN,
    ...Object.fromEntries(entries),
  });
  await openAs(admin, '/admin/people');
  await getButton(page, /^User100/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getButton(page, /^User209/).isVisible()).toBe(true);
  }).toPass();
});

test('the admin detail panes have no accessibility violations', async ({
  server,
  page,
  openAs,
}) => {
  const { admin, asha, teams, locations } = await server.createOrganisation(
    { admin: ADMIN, asha: { location: 'Paris' } },
    { locations: [{ name: 'Paris', timezone: 'Europe/Paris' }] },
  );
  const loadedTextByPath = {
    [`/admin/people?person=${asha.id}`]: 'Two-step sign-in',
    [`/admin/teams?team=${teams.Core}`]: 'Asha',
    [`/admin/locations?location=${locations.Paris}`]: 'Asha',
  };
  await page.setViewportSize(TABLET_VIEWPORT);
  await openAs(admin);

  for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
    await page.goto(path);
    await expect(page.getByText(loadedText, { exact: true })).toBeVisible();
    await expectNoAccessibilityViolations(page);
  }
});

test('the wheel scrolls a centred list from the margin beside it', async ({
  server,
  page,
  openAs,
}) => {
  const members = Object.fromEntries([...'abcdefgh'].map((key) => [key, {}]));
  const { admin } = await server.createOrganisation({ admin: { role: 'admin' }, ...members });
  await page.setViewportSize({ width: 1440, height: 500 });
  await openAs(admin, '/timesheet?of=organisation');
  const note = page.getByText('Hours are scheduled, not clocked.');
  await expect(note).toBeInViewport();
  await page.mouse.move(1420, 300);

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect((await note.boundingBox()).y).toBeLessThan(0);
  }).toPass();
});
