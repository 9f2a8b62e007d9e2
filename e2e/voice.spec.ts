import { findChromium } from './support/chromium.ts';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.ts';

const TRANSCRIPT =
  "Yesterday I fixed the build, today I'm going to write tests, I'm stuck on the VPN.";

// Chromium's fake microphone plays a periodic beep, which MediaRecorder encodes as real WebM.
test.use({
  permissions: ['microphone'],
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
  },
});

test.beforeEach(({ server }) => setTranscript(server, TRANSCRIPT));

function setTranscript(server, transcript) {
  server.services.transcriber = { transcribe: async () => transcript };
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getMicButton(page) {
  return getButton(page, 'Record a voice update');
}

async function openCompose(server, openAs, organisationFields = {}) {
  const { member } = await server.createOrganisation({ member: {} }, organisationFields);
  await server.setTime('2027-01-11T09:10:00Z');
  await openAs(member, '/compose');
  return member;
}

async function startRecording(page) {
  await getMicButton(page).click();
  await expect(page.getByRole('meter')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expect(page.getByRole('timer')).not.toHaveText('0:00 / 3:00');
}

async function recordUpdate(page) {
  await startRecording(page);
  await getButton(page, 'Stop').click();
}

async function recordWithFailingTranscriber(server, page) {
  server.services.transcriber = {
    transcribe: () => Promise.reject(new Error('Simulated failure')),
  };
  await recordUpdate(page);
  await expect(page.getByRole('alert')).toContainText('could not be turned into text');
  setTranscript(server, TRANSCRIPT);
}

test('Acceptance check 11: Basic plan', async ({ server, page, openAs }) => {
  for (const [plan, expectedCount] of [
    ['pro', 1],
    ['basic', 0],
  ]) {
    await openCompose(server, openAs, { plan });
    await expect(getButton(page, 'Post')).toBeVisible();
    await expect(getMicButton(page)).toHaveCount(expectedCount);

    await page.goto('/more');
    await expect(getButton(page, 'Settings')).toBeVisible();
    await expect(getButton(page, 'Daily game')).toHaveCount(expectedCount);
  }
});

test('a recording adds lines to the typed text of the three fields', async ({
  server,
  page,
  openAs,
}) => {
  await openCompose(server, openAs);
  await page.getByRole('textbox', { name: 'Finished' }).fill('Typed first');

  await recordUpdate(page);

  await expect(page.getByRole('textbox', { name: 'Finished' })).toHaveValue(
    'Typed first\nFixed the build',
  );
  await expect(page.getByRole('textbox', { name: 'Next' })).toHaveValue('Write tests');
  await expect(page.getByRole('textbox', { name: 'Blockers' })).toHaveValue('Stuck on the VPN');
});

test('the recording bar has no accessibility violations', async ({ server, page, openAs }) => {
  await openCompose(server, openAs);

  await startRecording(page);

  await expectNoAccessibilityViolations(page);
});

test('starting a recording moves the focus to Stop', async ({ server, page, openAs }) => {
  await openCompose(server, openAs);

  await getMicButton(page).press('Enter');

  await expect(getButton(page, 'Stop')).toBeFocused();
});

test('Retry transcribes a recording that failed', async ({ server, page, openAs }) => {
  await openCompose(server, openAs);
  await recordWithFailingTranscriber(server, page);

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('textbox', { name: 'Next' })).toHaveValue('Write tests');
});

test('a recording that failed survives a reload', async ({ server, page, openAs }) => {
  await openCompose(server, openAs);
  await recordWithFailingTranscriber(server, page);

  await page.reload();
  await getButton(page, 'Turn into text').click();

  await expect(page.getByRole('textbox', { name: 'Next' })).toHaveValue('Write tests');
});

test('signing out deletes a stored recording', async ({ server, page, openAs }) => {
  const member = await openCompose(server, openAs);
  await recordWithFailingTranscriber(server, page);
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await openAs(server.createClient(member.id), '/settings');
  await getButton(page, 'Sign out').click();

  // With a stored recording, the warning about unsent work would open again instead.
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a transcript without speech says that nothing was heard', async ({
  server,
  page,
  openAs,
}) => {
  setTranscript(server, '[BLANK_AUDIO]');
  await openCompose(server, openAs);

  await recordUpdate(page);

  await expect(page.getByRole('alert')).toContainText('Nothing was heard');
});

test('a denied microphone shows how to allow it', async ({ server, page, openAs }) => {
  await page.context().clearPermissions();
  await openCompose(server, openAs);

  await getMicButton(page).click();

  await expect(page.getByText('Allow it from the icon beside the address')).toBeVisible();
});

test('without a transcriber, the mic says that voice is not set up', async ({
  server,
  page,
  openAs,
}) => {
  server.services.transcriber = null;
  await openCompose(server, openAs);

  await getMicButton(page).click();

  await expect(page.getByText('Voice is not set up on this server')).toBeVisible();
});

test('the mic is disabled offline', async ({ server, page, openAs }) => {
  await openCompose(server, openAs);
  await expect(getMicButton(page)).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getMicButton(page)).toBeDisabled();
  await expect(page.getByText('Voice needs a connection')).toBeVisible();
});
