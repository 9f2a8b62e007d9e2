import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { askAssistant } from '../../../test/ask-assistant.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { KNOWN_WORDS } from './matcher/lexicon.ts';

const server = await startSuiteServer();

function createUsers() {
  return server.createOrganisation({
    member: {},
    lead: { role: 'lead' },
    admin: { role: 'admin', team: null },
  });
}

test('the fixed route answers with an intent and an answer', async () => {
  const { member } = await createUsers();

  const response = await member.fetch('/api/assistant/messages', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ id: randomUUID(), text: 'tell me a joke' }),
  });

  expect(await response.json()).toMatchObject({
    intent: 'unknown',
    answer: "Assistant can't answer that, try a suggested question",
  });
});

test('a repeated id gets the first answer and is stored once', async () => {
  const { member } = await createUsers();
  const question = { id: randomUUID(), text: 'have I posted today' };
  const firstMessage = await member.api.assistant.ask(question);
  await member.postUpdate();

  expect(await member.api.assistant.ask(question)).toEqual(firstMessage);
  expect((await member.api.assistant.list({})).items).toEqual([firstMessage]);
});

test("another user's message id does not return their message", async () => {
  const { member, lead } = await createUsers();
  const { id } = await askAssistant(member, 'my tasks');

  expect(await lead.api.assistant.ask({ id, text: 'my streak' })).toMatchObject({
    text: 'my streak',
  });
});

test.each(['lead', 'admin'])("a member's history is not in the %s's", async (key) => {
  const users = await createUsers();
  await askAssistant(users.member, 'my tasks');

  expect((await users[key].api.assistant.list({})).items).toEqual([]);
});

test('the history is paged from newest to oldest', async () => {
  const { member } = await createUsers();
  const texts = Array.from({ length: 32 }, (_, index) => `question ${index}`);
  for (const text of texts) await askAssistant(member, text);

  const firstPage = await member.api.assistant.list({});
  const secondPage = await member.api.assistant.list({ before: firstPage.items.at(-1).id });

  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
  expect([...firstPage.items, ...secondPage.items].map(({ text }) => text)).toEqual(
    texts.toReversed(),
  );
});

test("clearing deletes only the caller's history", async () => {
  const { member, lead } = await createUsers();
  await askAssistant(member, 'my tasks');
  await askAssistant(lead, 'my tasks');

  await member.api.assistant.clear();

  expect((await member.api.assistant.list({})).items).toHaveLength(0);
  expect((await lead.api.assistant.list({})).items).toHaveLength(1);
});

test.each(['member', 'lead'])('every suggestion for a %s has an intent', async (key) => {
  const { [key]: user } = await createUsers();
  const { suggestions } = await user.api.assistant.list({});

  const messages = await Promise.all(suggestions.map((text) => askAssistant(user, text)));

  expect(messages.filter(({ intent }) => intent !== 'unknown')).toHaveLength(7);
});

test.each([
  ['lead', true],
  ['member', false],
])('for a %s, suggesting the list of who has not posted is %s', async (key, expected) => {
  const { [key]: user } = await createUsers();

  const { suggestions } = await user.api.assistant.list({});

  expect(suggestions.includes('Who has not posted today?')).toBe(expected);
});

test('a question over 500 characters is rejected with the limit', async () => {
  const { member } = await createUsers();

  await expect(askAssistant(member, 'a'.repeat(501))).rejects.toMatchObject({
    status: 400,
    message: 'Use at most 500 characters',
  });
});

test('any sequence of known words gets an answer', async () => {
  const { member, lead, admin } = await createUsers();
  const wordLists = fc.array(fc.constantFrom(...KNOWN_WORDS), { minLength: 1, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(fc.nat(2), wordLists, async (userIndex, words) => {
      const { answer } = await askAssistant([member, lead, admin][userIndex], words.join(' '));
      expect(answer).not.toMatch(/^$|undefined|null|NaN/);
    }),
  );
});
