import type { Page } from '@playwright/test';
import mongoose from 'mongoose';
import type { HeadlessMember } from '../../backend/headless/HeadlessMember.ts';
import { test as base } from '../date/dating.ts';
import { expect } from '../support/fixtures.ts';

export { button } from '../date/dating.ts';
export { expect };

export const test = base.extend<{ database: void }>({
  /** Lets the test read and seed the server's database through the models. */
  database: async ({ server }, use) => {
    await mongoose.connect(server.env.MONGODB_URI!, { autoIndex: false });
    await use();
    await mongoose.disconnect();
  },
});

export const tab = (page: Page, name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
export const messageBox = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const messages = (page: Page) => page.getByRole('log', { name: 'Messages' });

/** Matches two members through the API, and returns the match's id. */
export async function match(one: HeadlessMember, other: HeadlessMember) {
  await one.ok('POST', '/likes', { toUser: other.id, kind: 'like' });
  return (await other.ok<{ matchId: string }>('POST', '/likes', { toUser: one.id, kind: 'like' })).matchId;
}

export async function openChat(page: Page, firstName: string) {
  await tab(page, 'Matches').click();
  // By keyboard, since the toast for a new match may lie over the row.
  await page.getByRole('button', { name: new RegExp(`^${firstName},`) }).press('Enter');
  await expect(page.getByRole('heading', { name: firstName, exact: true })).toBeVisible();
}

export async function sendText(page: Page, text: string) {
  await messageBox(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function record(page: Page, seconds: number) {
  await page.getByRole('button', { name: 'Start recording' }).click();
  const elapsed = async () => Number(/0:(\d\d)/.exec(await page.getByRole('dialog').innerText())?.[1]);
  await expect.poll(elapsed, { timeout: 30_000, intervals: [100] }).toBeGreaterThanOrEqual(seconds);
  await page.getByRole('button', { name: 'Stop recording' }).click();
}

export async function sendVoice(page: Page, seconds: number) {
  await page.getByRole('button', { name: 'Record a voice message' }).click();
  await record(page, seconds);
  await page.getByRole('button', { name: 'Send voice message' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
