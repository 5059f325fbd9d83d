import { datesEnding } from '@burnout/core/calendar';
import type { Page } from '@playwright/test';
import { all, entriesFrom, expect, expectAccessible, goTo, run, setClock, signIn, test } from '../support';

const TODAY = '2026-03-04';

/** Stands in for the print dialog, which a browser under test does not open. Gives the page that was sent to it. */
async function printed(page: Page): Promise<string> {
  const dialog = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const standIn = ({ target }: Event) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow.print = () =>
          resolve(`<!doctype html>${target.contentDocument.documentElement.outerHTML}`);
      };
      document.addEventListener('load', standIn, true);
    }),
  }));
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();
  return dialog.evaluate(({ html }) => html);
}

test('the summary prints on one page, and has only the reflections that are ticked', async ({
  page,
  account,
  newDevice,
}) => {
  const tags = Array.from({ length: 9 }, (_, nth) => ({
    id: crypto.randomUUID(),
    name: `<b>Long meeting ${nth}</b> ${'W'.repeat(18)}`,
    kind: 'drainer',
    archived: false,
  }));
  const cycle = [
    { ...all(4), tagIds: tags.map(({ id }) => id) },
    { ...all(2), health: { sleepMinutes: 300 } },
    all(4),
  ];
  await account.api.push({
    ...entriesFrom(run('2025-11-05', Array(40).fill(cycle).flat())),
    tags,
    // With these, and both lines filled to their limits, every part of the page is at its longest.
    daymarks: [
      ...datesEnding('2026-02-13', 5).map((localDate) => ({ localDate, kind: 'leave' })),
      ...['2026-02-03', '2026-02-24'].map((localDate) => ({ localDate, kind: 'sick' })),
    ],
    experiments: ['2025-11-10', '2025-12-08', '2026-01-05', '2026-02-20'].map((localDate) => ({
      localDate,
      action: 'W'.repeat(120),
      plan: '10'.repeat(14),
      workdaysOnly: false,
      stoppedOn: null,
      answer: 'closed',
    })),
    reflections: [
      { localDate: '2026-03-02', text: 'For my eyes only' },
      { localDate: '2026-03-03', text: 'Headaches <i>again</i>' },
    ],
  });
  await setClock(page, `${TODAY}T20:00:00Z`);
  await signIn(page, account);
  await goTo(page, 'Settings', 'Summary for a doctor');
  await expect(page.getByText('0 of 2 included')).toBeVisible();
  // A phone shares the page unseen, so the screen names the tags that it will show.
  await expect(page.getByText(/tags: (<b>Long meeting \d<\/b> W+(, |\.$)){4}$/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Last 90 days' }).click();

  await page.getByLabel('Name', { exact: true }).fill('Wilhelmina '.repeat(6).slice(0, 60));
  await page.getByLabel('What I want help with').fill('Why I WAKE\n'.repeat(18));

  const paper = await newDevice();
  const pageCount = async (format: string) =>
    (await paper.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g).length;
  await paper.setContent(await printed(page));
  await expect(paper.getByText('self-reported on 90 of 90 days')).toBeVisible();
  await expect(paper.getByRole('definition').first()).toHaveText(/^Why I WAKE/);
  await expect(paper.getByRole('row', { name: /^<b>Long meeting/ })).toHaveCount(4);
  await expect(paper.getByText(/Headaches|eyes only/)).toHaveCount(0);
  expect([await pageCount('A4'), await pageCount('Letter')]).toEqual([1, 1]);

  await page.getByRole('checkbox', { name: /Headaches/ }).click();
  await paper.setContent(await printed(page));
  await expect(paper.getByText(/Headaches|eyes only/)).toHaveText(['Headaches <i>again</i>']);
  expect(await pageCount('A4')).toBe(2);
});

test('with no check-ins there is nothing to print, and the screen says why', async ({ page, account }) => {
  await signIn(page, account);
  await goTo(page, 'Settings', 'Summary for a doctor');
  await expect(page.getByText('No check-ins in the last 30 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Print or save as PDF' })).toBeHidden();
});
