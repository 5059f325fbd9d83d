import type { Page } from '@playwright/test';
import {
  all,
  button,
  expect,
  expectAccessible,
  expectKeyboardReach,
  goTo,
  heading,
  setClock,
  signIn,
  submitWelcome,
  test,
} from '../support';
import { daysUpTo, followedBy, IRREGULAR, newTag } from '../support/history';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await setClock(page, '2026-03-04T21:00:00Z');
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
});

/** The screen passes axe, Tab reaches all of it, and its words are whole. */
async function expectUsable(page: Page, title: string) {
  await expect(heading(page, title).first()).toBeVisible();
  // A title grows from 30 px, but only so far.
  await expect(heading(page, title).first()).toHaveCSS('font-size', '42px');
  await expectAccessible(page);
  await expectKeyboardReach(page);
  expect(await page.getByRole('main').evaluate(spoiltWords), title).toEqual([]);
}

/** Words that run off the side, and those of ordinary length that are split between lines. */
function spoiltWords(main: Element) {
  const spoilt = [];
  const texts = document.createTreeWalker(main, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.textContent.matchAll(/[\w@.]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const isSplit = word.length <= 12 && range.getClientRects().length > 1;
      if (isSplit || left < 0 || right > innerWidth) spoilt.push(word);
    }
  }
  return spoilt;
}

test.describe('at 320 px and 200% text, a new account', () => {
  test.use({ onboarded: false, withPassword: true });

  test('can use onboarding and an empty Today', async ({ page, account }) => {
    await page.goto('/');
    await submitWelcome(page, account);
    for (const title of ['Set your reminders', 'Join your organisation']) {
      await expectUsable(page, title);
      await button(page, 'Skip').click();
    }
    await expectUsable(page, 'Today');
  });
});

test('at 320 px and 200% text, Today and both forms hold many tags with long names', async ({
  page,
  account,
}) => {
  const tags = Array.from({ length: 20 }, (_, n) =>
    newTag(`Quarterlyplanningmeetingwiththeboard${n}`, n % 2 ? 'booster' : 'drainer'),
  );
  const today = { energy: 1, health: { sleepMinutes: 300 }, tagIds: tags.slice(0, 4).map(({ id }) => id) };
  await account.api.push({ tags, ...daysUpTo('2026-03-04', [all(2), all(1), today]) });
  await signIn(page, account);
  await expect(button(page, 'Find support')).toBeVisible();
  await expectUsable(page, 'Today');
  for (const title of ['Morning check-in', 'Evening check-in']) {
    await button(page, new RegExp(`^${title}`)).click();
    await expectUsable(page, title);
    await button(page, 'Back').click();
  }
});

test('at 320 px and 200% text, the weekly review can be used', async ({ page, account }) => {
  const rotas = [{ localDate: '2026-02-01', cycle: 'WWNNOOOO' }];
  await account.api.push({ rotas, ...daysUpTo('2026-03-01', [1, 2, 3, 4, 2, 5, 3].map(all)) });
  await signIn(page, account);
  await button(page, 'Your weekly review is ready').click();
  await expectUsable(page, 'Weekly review');
});

const SETTINGS_SCREENS = {
  'the day and help': [
    'Reminders',
    'Day start',
    'Work and leave',
    'Support',
    'How the score works',
    'Privacy',
  ],
  'data and the account': [
    'Sync',
    'Export',
    'Import',
    'Summary for a doctor',
    'Organisation',
    'Password and sign-out',
    'Delete account',
  ],
};

for (const [topic, titles] of Object.entries(SETTINGS_SCREENS)) {
  test(`at 320 px and 200% text, Settings and its screens for ${topic} can be used`, async ({
    page,
    account,
  }) => {
    await signIn(page, account);
    await goTo(page, 'Settings');
    await expectUsable(page, 'Settings');
    for (const title of titles) {
      await goTo(page, 'Settings', title);
      await expectUsable(page, title === 'Password and sign-out' ? 'Your account' : title);
      await button(page, 'Back').click();
    }
  });
}

test('at 320 px and 200% text, a card, the tag list and experiments can be used', async ({
  page,
  account,
}) => {
  const tag = newTag('Worked late');
  const plan = '1001101011001001101001001011';
  await account.api.push({
    tags: [tag],
    ...daysUpTo('2026-03-04', followedBy(IRREGULAR, [tag.id], 40, 25)),
    experiments: [{ localDate: '2026-01-12', action: 'Walk', plan }],
  });
  await signIn(page, account);
  await goTo(page, 'Boosters & Drainers');
  await expectUsable(page, 'Boosters & Drainers');
  await goTo(page, 'Insights');
  await expect(page.getByRole('article')).toBeVisible();
  await expectUsable(page, 'Insights');
  await button(page, /^Walk (Unclear|It)/).click();
  await expectUsable(page, 'Walk');
  await button(page, 'Try another').click();
  await expectUsable(page, 'Find out if it helps');
  await button(page, 'Go for an easy walk').click();
  await button(page, 'Start tomorrow').click();
  await expectUsable(page, 'Go for an easy walk');
});
