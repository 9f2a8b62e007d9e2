// Also covers the leaderboard and the game, because each test file starts a server and the app.
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { generateDailyPuzzle } from '../../../../server/src/features/game/daily-puzzle.ts';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';

async function createMember() {
  const organisation = await server.createOrganisation(
    { member: {} },
    { workingSaturdays: ['2027-01-16'] },
  );
  await server.setTime('2027-01-12T09:10:00Z');
  return organisation;
}

test('the assistant answers a typed question', async () => {
  const { member } = await createMember();
  await renderAppAs(member, { path: 'assistant' });

  await fillField('Ask a question', 'am i working this sat');
  await pressButton('Send');

  expect(
    await screen.findByText(/^Yes, you work on Saturday 16 January, 09:00–17:00/),
  ).toBeOnTheScreen();
});

test("an answer's link opens the leaderboard with the user's row marked", async () => {
  const { member } = await createMember();
  await member.postUpdate();
  await renderAppAs(member, { path: 'assistant' });

  await pressButton("What's my streak?");
  await pressButton('View leaderboard');

  expect(
    await screen.findByLabelText('Rank 1: Member (you), 10 XP, 1-day streak'),
  ).toBeOnTheScreen();
});

test('solving the daily game shows the XP gained', async () => {
  const { member, orgId } = await createMember();
  const { puzzle, solution } = generateDailyPuzzle(orgId, '2027-01-12');
  await renderAppAs(member, { path: 'game' });
  const cells = await screen.findAllByLabelText(/^Row \d, column \d/);

  for (const [index, shape] of solution.entries()) {
    if (puzzle.givens[index] !== null) continue;
    fireEvent.press(cells[index]);
    if (shape === 'diamond') fireEvent.press(cells[index]);
  }

  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
});
