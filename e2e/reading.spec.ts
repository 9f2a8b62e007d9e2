import {
  expect,
  expectNoAccessibilityViolations,
  TABLET_VIEWPORT,
  test,
} from './support/fixtures.ts';

const FOURTEEN_MEMBERS = Object.fromEntries(
  Array.from({ length: 14 }, (_, index) => [`member${index + 10}`, {}]),
);

async function createTeam(server, { shares = false, people = { asha: {}, bruno: {} } } = {}) {
  const organisation = await server.createOrganisation({ lead: { role: 'lead' }, ...people });
  await organisation.lead.api.feed.setSharing({ id: organisation.teams.Core, shares });
  await server.setTime('2027-01-12T09:45:00Z');
  return organisation;
}

async function createTeamWithUpdates(server, options) {
  const organisation = await createTeam(server, options);
  const ashaUpdate = await organisation.asha.postUpdate({ finished: 'Fixed the café menu' });
  await organisation.bruno.postUpdate({ finished: 'Closed PAY-240' });
  return { ...organisation, ashaUpdate };
}

test.describe('reading', () => {
  test('a lead reads 14 updates with one key press each', async ({ server, page, openAs }) => {
    const keys = Object.keys(FOURTEEN_MEMBERS);
    const organisation = await createTeam(server, { people: FOURTEEN_MEMBERS });
    await Promise.all(keys.map((key) => organisation[key].postUpdate()));
    await page.setViewportSize(TABLET_VIEWPORT);
    await openAs(organisation.lead, '/team');
    await page.getByRole('button', { name: 'Read all updates' }).click();

    for (const key of keys) {
      const card = page.getByRole('article', { name: organisation[key].name });
      await expect(card).toHaveAttribute('aria-current', 'true');
      await expect(card).toBeInViewport();
      await page.keyboard.press('e');
    }

    await expect(page.getByRole('radio', { name: 'Unread 0' })).toBeVisible();
  });

  test('widening the window keeps the scroll position', async ({ server, page, openAs }) => {
    const { lead } = await createTeam(server, { people: FOURTEEN_MEMBERS });
    await openAs(lead, '/team');
    const lastMember = page.getByText('Member23');
    await lastMember.scrollIntoViewIfNeeded();

    await page.setViewportSize({ ...page.viewportSize(), width: TABLET_VIEWPORT.width });

    await expect(page.getByText('Choose someone to read their update')).toBeVisible();
    await expect(lastMember).toBeInViewport();
  });

  test('the unread filter hides updates that are read', async ({ server, page, openAs }) => {
    const { lead, ashaUpdate } = await createTeamWithUpdates(server);
    await lead.api.updates.markRead({ id: ashaUpdate.id });
    await openAs(lead, '/feed');
    await expect(page.getByRole('article')).toHaveCount(2);

    await page.getByRole('radio', { name: 'Unread' }).click();

    await expect(page.getByRole('article')).toHaveText([/Bruno/]);
    await expectNoAccessibilityViolations(page);
  });

  test('"Mark read and next" opens the next unread update', async ({ server, page, openAs }) => {
    const { lead } = await createTeamWithUpdates(server);
    await openAs(lead, '/team');
    await page.getByRole('button', { name: /Asha/ }).click();

    await page.getByRole('button', { name: 'Mark read and next' }).click();

    await expect(page.getByRole('heading', { name: 'Bruno' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: /Asha/ })).toContainText('Read');
  });

  test('J opens the next update on the board', async ({ server, page, openAs }) => {
    const { lead } = await createTeamWithUpdates(server);
    await page.setViewportSize(TABLET_VIEWPORT);
    await openAs(lead, '/team');
    await page.getByRole('button', { name: /Asha/ }).click();
    await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();

    await page.keyboard.press('j');

    await expect(page.getByRole('heading', { name: 'Bruno' })).toBeVisible();
  });

  test('Escape leaves the comment field', async ({ server, page, openAs }) => {
    const { lead, ashaUpdate } = await createTeamWithUpdates(server);
    await openAs(lead, `/team?update=${ashaUpdate.id}`);
    const field = page.getByRole('textbox', { name: 'Add a comment' });

    await field.press('Escape');

    await expect(field).not.toBeFocused();
  });

  test('the feed flags stalled work', async ({ server, page, openAs }) => {
    const { lead, asha } = await createTeam(server);
    await asha.postUpdate({ next: 'Write the migration', blockers: 'No VPN' });
    for (const date of ['2027-01-13', '2027-01-14', '2027-01-15']) {
      await server.setTime(`${date}T10:00:00Z`);
      const [{ id }] = (await asha.api.home.get()).focus;
      await asha.postUpdate({ blockers: 'No VPN', focus: [{ id, state: 'carried' }] });
    }

    await openAs(lead, '/feed');

    await expect(page.getByText('Carried over 3 times')).toBeVisible();
    await expect(page.getByText('Raised 3 days ago')).toBeVisible();
  });
});

test.describe('a sharing team', () => {
  test("a member reads a teammate's update without its timing", async ({
    server,
    page,
    openAs,
  }) => {
    const { bruno } = await createTeamWithUpdates(server, { shares: true });
    await openAs(bruno, '/more');

    await page.getByRole('button', { name: 'Team feed' }).click();

    const card = page.getByRole('article', { name: 'Asha' });
    await expect(card).toContainText('Fixed the café menu');
    await expect(card).not.toContainText(/Late|09:45/);
  });

  test("a member comments on a teammate's update", async ({ server, page, openAs }) => {
    const { bruno } = await createTeamWithUpdates(server, { shares: true });
    await openAs(bruno, '/feed');
    const card = page.getByRole('article', { name: 'Asha' });

    await card.getByRole('button', { name: 'Comment' }).click();
    await page.getByRole('textbox', { name: 'Add a comment' }).fill('Looks tasty');
    await page.getByRole('button', { name: 'Send comment' }).click();
    await expect(page.getByRole('group', { name: 'Comments' })).toContainText('Looks tasty');
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(card).toContainText('Looks tasty');
  });
});

test.describe('nudges', () => {
  test('a lead nudges one overdue member', async ({ server, page, openAs }) => {
    const { lead } = await createTeam(server);
    await openAs(lead, '/team');

    await page.getByRole('button', { name: 'Nudge Asha' }).click();

    await expect(page.getByText('Nudge sent')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Nudge/ })).toHaveAccessibleName('Nudge Bruno');
    await expectNoAccessibilityViolations(page);
  });

  test('"Nudge all" skips a member who is off', async ({ server, page, openAs }) => {
    const people = { asha: {}, bruno: {}, carmen: { weekdays: [1] } };
    const { lead } = await createTeam(server, { people });
    await openAs(lead, '/team');

    await page.getByRole('button', { name: 'Nudge all' }).click();

    await expect(page.getByText('2 nudges sent')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Not posted' }).getByText('Nudged')).toHaveCount(
      2,
    );
  });
});

test.describe('search', () => {
  test('a search result opens its update', async ({ server, page, openAs }) => {
    const { lead } = await createTeamWithUpdates(server);
    await openAs(lead, '/search');
    const results = page.getByRole('button', { name: /· Finished/ });

    await page.getByRole('searchbox').fill('CAFE');
    await expect(results).toHaveText([/Fixed the café menu/]);
    await expectNoAccessibilityViolations(page);
    await results.click();

    await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
  });

  test('history can be narrowed by person and date', async ({ server, page, openAs }) => {
    const { lead, bruno } = await createTeamWithUpdates(server);
    await server.setTime('2027-01-13T09:10:00Z');
    await bruno.postUpdate();
    await openAs(lead, '/search');

    await page.getByRole('button', { name: 'Person: Anyone' }).click();
    await page.getByRole('radio', { name: 'Bruno' }).click();
    await page.getByRole('button', { name: 'To', exact: true }).click();
    await page.getByRole('radio', { name: 'Tuesday 12 January 2027' }).click();

    await expect(page.getByRole('button', { name: /· Finished/ })).toHaveText([/Closed PAY-240/]);
  });
});
