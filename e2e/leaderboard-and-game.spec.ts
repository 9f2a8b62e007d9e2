import { getCellPosition } from '@standup/domain/puzzle';
import { generateDailyPuzzle } from '../server/src/features/game/daily-puzzle.ts';
import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.ts';
import { waitForStoredData } from './support/offline-fixtures.ts';

function getCell(page, index) {
  return page.getByRole('group', { name: 'Puzzle grid' }).getByRole('button').nth(index);
}

async function openGame({ server, page, openAs }) {
  const { player, orgId } = await server.createOrganisation({ player: {} });
  await server.setTime('2027-01-12T12:00:00Z');
  await openAs(player, '/game');
  await expect(page.getByText('Tap once for a circle')).toBeVisible();

  const { puzzle, solution } = generateDailyPuzzle(orgId, '2027-01-12');
  const emptyIndexes = [...solution.keys()].filter((index) => puzzle.givens[index] === null);
  return { player, solution, emptyIndexes };
}

async function fillSolution(page, { solution, emptyIndexes }) {
  for (const index of emptyIndexes) {
    await getCell(page, index).click({ clickCount: solution[index] === 'circle' ? 1 : 2 });
  }
}

test('the leaderboard steps back to an earlier week', async ({ server, page, openAs }) => {
  const { asha, bruno } = await server.createOrganisation({ asha: {}, bruno: {} });
  await server.setTime('2027-01-15T09:10:00Z');
  await bruno.postUpdate();
  await server.setTime('2027-01-18T09:10:00Z');
  await asha.postUpdate();
  await openAs(asha, '/leaderboard');
  await expect(page.getByLabel('Rank 1: Asha (you), 10 XP, 1-day streak')).toBeVisible();

  await page.getByRole('button', { name: 'Previous week' }).click();

  await expect(page.getByLabel('Rank 1: Bruno, 10 XP')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('solving the puzzle by tapping gives 5 XP', async ({ server, page, openAs }) => {
  const game = await openGame({ server, page, openAs });

  await fillSolution(page, game);

  await expect(page.getByText('+5 XP')).toBeVisible();
  expect((await game.player.api.home.get()).xp).toBe(5);
});

test('a puzzle finished offline is checked on reconnection', async ({ server, page, openAs }) => {
  const game = await openGame({ server, page, openAs });
  await page.context().setOffline(true);
  await fillSolution(page, game);
  await expect(page.getByText('It will be checked when you are back online')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('+5 XP')).toBeVisible();
});

test("yesterday's puzzle is not offered offline", async ({ server, page, openAs }) => {
  await page.clock.install();
  await openGame({ server, page, openAs });
  await waitForStoredData(page);
  await page.context().setOffline(true);

  await page.clock.fastForward('24:00:00');

  await expect(page.getByText('This needs a connection')).toBeVisible();
});

test('the keyboard moves to a cell and sets it', async ({ server, page, openAs }) => {
  const { emptyIndexes } = await openGame({ server, page, openAs });
  const targetIndex = emptyIndexes.at(-1);
  const { row, column } = getCellPosition(targetIndex);

  for (let step = 0; step < row; step++) await page.keyboard.press('ArrowDown');
  for (let step = 0; step < column; step++) await page.keyboard.press('ArrowRight');
  await page.keyboard.press('2');

  await expect(getCell(page, targetIndex)).toBeFocused();
  await expect(getCell(page, targetIndex)).toHaveAccessibleName(/: diamond/);
});

test('progress is restored after leaving the game', async ({ server, page, openAs }) => {
  const { emptyIndexes } = await openGame({ server, page, openAs });
  await getCell(page, emptyIndexes[0]).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Daily game' }).click();

  await expect(getCell(page, emptyIndexes[0])).toHaveAccessibleName(/: circle/);
});

test('cells that break a rule are marked', async ({ server, page, openAs }) => {
  const { emptyIndexes } = await openGame({ server, page, openAs });

  for (const index of emptyIndexes) await getCell(page, index).press('1');

  await expect(page.getByRole('button', { name: /breaks a rule/ }).first()).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('cells are at least 44 points wide and high at 360 wide', async ({ server, page, openAs }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openGame({ server, page, openAs });

  const { width, height } = await getCell(page, 0).boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});
