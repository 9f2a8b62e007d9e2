import { randomUUID } from 'node:crypto';
import type { TestUser } from './test-user.ts';

export function askAssistant(user: TestUser, text: string) {
  return user.api.assistant.ask({ id: randomUUID(), text });
}

export async function getAnswer(user: TestUser, text: string): Promise<string> {
  return (await askAssistant(user, text)).answer;
}
