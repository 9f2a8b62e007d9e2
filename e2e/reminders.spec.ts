import { expect, test } from './support/fixtures.ts';

async function createRemindedMember(server) {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-11T09:00:00Z');
  return member;
}

test('a reminder opens Compose', async ({ server, page, openAs }) => {
  await openAs(await createRemindedMember(server), '/notifications');

  await page.getByRole('button', { name: /Time to post your update/ }).click();

  await expect(page.getByRole('dialog', { name: "Today's update" })).toBeVisible();
});

test('a reminder opens the update once there is one', async ({ server, page, openAs }) => {
  const member = await createRemindedMember(server);
  await member.postUpdate({ finished: 'Shipped the importer' });
  await openAs(member, '/notifications');

  await page.getByRole('button', { name: /Time to post your update/ }).click();

  await expect(page.getByRole('group', { name: 'Finished' })).toContainText('Shipped the importer');
});
