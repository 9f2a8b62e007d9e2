import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { generateDailyPuzzle } from './daily-puzzle.ts';

const server = await startSuiteServer();
const TUESDAY = '2027-01-12';

async function createPlayers({ now = `${TUESDAY}T12:00:00Z`, shift = {}, plan = 'pro' } = {}) {
  const organisation = await server.createOrganisation({ player: shift, teammate: {} }, { plan });
  await server.setTime(now);
  const getSolution = (date) => ({
    date,
    cells: generateDailyPuzzle(organisation.orgId, date).solution,
  });
  return { ...organisation, getSolution };
}

test('everyone in an organisation gets the same puzzle', async () => {
  const { player, teammate } = await createPlayers();

  expect(await player.api.game.get()).toEqual(await teammate.api.game.get());
});

test('another organisation gets another puzzle', async () => {
  const { player: firstPlayer } = await createPlayers();
  const { player: secondPlayer } = await createPlayers();

  expect(await firstPlayer.api.game.get()).not.toEqual(await secondPlayer.api.game.get());
});

test('the solution is sent only to a user who has solved the puzzle', async () => {
  const { player, teammate, getSolution } = await createPlayers();

  await player.api.game.solve(getSolution(TUESDAY));

  expect((await player.api.game.get()).solution).toEqual(getSolution(TUESDAY).cells);
  expect((await teammate.api.game.get()).solution).toBeNull();
});

test('solving gives 5 XP and leaves the streak unchanged', async () => {
  const { player, getSolution } = await createPlayers();

  expect(await player.api.game.solve(getSolution(TUESDAY))).toEqual({ xpGained: 5 });
  expect(await player.api.home.get()).toMatchObject({ xp: 5, streak: 0 });
});

test('concurrent submissions give XP once', async () => {
  const { player, getSolution } = await createPlayers();

  const responses = await Promise.all(
    [1, 2, 3].map(() => player.api.game.solve(getSolution(TUESDAY))),
  );

  expect(responses.map(({ xpGained }) => xpGained).sort()).toEqual([0, 0, 5]);
  expect((await player.api.home.get()).xp).toBe(5);
});

test('a day off gives XP too', async () => {
  const { player, getSolution } = await createPlayers({ now: '2027-01-10T12:00:00Z' });

  expect(await player.api.game.solve(getSolution('2027-01-10'))).toEqual({ xpGained: 5 });
});

test('a night shift keeps its puzzle after midnight', async () => {
  const { player } = await createPlayers({
    shift: { start: '22:00', end: '06:00' },
    now: '2027-01-13T00:40:00Z',
  });

  expect((await player.api.game.get()).date).toBe(TUESDAY);
});

test('a grid with one wrong cell is rejected', async () => {
  const { player, getSolution } = await createPlayers();
  const { cells } = getSolution(TUESDAY);
  const wrongCells = cells.with(0, cells[0] === 'circle' ? 'diamond' : 'circle');

  await expect(player.api.game.solve({ date: TUESDAY, cells: wrongCells })).rejects.toMatchObject({
    code: 'WRONG_SOLUTION',
  });
});

test('an incomplete grid is invalid input', async () => {
  const { player } = await createPlayers();

  await expect(player.api.game.solve({ date: TUESDAY, cells: ['circle'] })).rejects.toMatchObject({
    status: 400,
    message: 'Fill all 36 cells',
  });
});

test.each(['2027-01-11', '2027-01-13'])(
  'the puzzle of %s cannot be solved on 12 January',
  async (date) => {
    const { player, getSolution } = await createPlayers();

    await expect(player.api.game.solve(getSolution(date))).rejects.toMatchObject({
      code: 'PUZZLE_NOT_CURRENT',
    });
  },
);

test('the basic plan gets no puzzle', async () => {
  const { player } = await createPlayers({ plan: 'basic' });

  await expect(player.api.game.get()).rejects.toMatchObject({ code: 'NOT_IN_PLAN' });
});

test('the basic plan cannot submit a solution', async () => {
  const { player, getSolution } = await createPlayers({ plan: 'basic' });

  await expect(player.api.game.solve(getSolution(TUESDAY))).rejects.toMatchObject({
    code: 'NOT_IN_PLAN',
  });
});
