import { journalIdOf } from '@burnout/core/keys';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { ownAddress, type Account } from './api';
import { giveStorage } from './device-storage';

/** Leaves a browser as a sign-in would, without the form and its second of Argon2id. The app is not yet open. */
export async function giveSession(page: Page, { api, email, userId, signInSecret, journalKey }: Account) {
  const cookieKey = randomUUID();
  const data = { email, password: signInSecret, cookie: true, key: cookieKey };
  await expect(await page.request.post(`${api.url}/auth/login`, { data, headers: ownAddress() })).toBeOK();
  await page.goto(`${api.url}/healthz`);
  const journalId = journalIdOf(journalKey);
  const passwordAskedAt = await page.evaluate(() => Date.now());
  const user = { userId, email, signInId: randomUUID(), journalId, expired: false, passwordAskedAt };
  await giveStorage(page, {
    burnout: {
      session: JSON.stringify({ version: 2, user, cookieKey }),
      'journal-key': JSON.stringify({ version: 1, userId, journalId, key: [...journalKey] }),
    },
  });
}
