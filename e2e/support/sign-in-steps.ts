import { expect, type Page } from '@playwright/test';
import { getLatestCode } from '../../server/test/sign-in-codes.ts';
import type { TestServer } from '../../server/test/test-server.ts';

export const getHomeButton = (page: Page) => page.getByRole('button', { name: "Today's update" });

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function submitPassword(page: Page, identifier: string, password: string) {
  await page.getByLabel('Work email or phone').fill(identifier);
  await page.getByLabel('Password').fill(password);
  await clickButton(page, 'Sign in');
}

export async function submitCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  await page.keyboard.press('Enter');
}

/** Waits for the code step, then enters the code that `address` received. */
export async function submitReceivedCode(page: Page, server: TestServer, address: string) {
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await submitCode(page, getLatestCode(server, address));
}

export async function saveNewPassword(page: Page, password: string) {
  await page.getByLabel('New password').fill(password);
  await clickButton(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
}
