import { button, expect, goTo, heading, signIn, test } from '../support';

/** Two taps 150 ms apart by the events' own times, however busy the machine. `between` waits for what the first does. */
async function doubleTap(page, input, { x, y }, between) {
  const session = await page.context().newCDPSession(page);
  const now = Date.now() / 1000;
  for (const count of [1, 2]) {
    const timestamp = now + count * 0.15;
    if (input === 'finger') {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x, y }],
        timestamp,
      });
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    } else {
      await page.mouse.move(x, y);
      await page.mouse.down({ clickCount: count });
      await page.mouse.up({ clickCount: count });
    }
    if (count === 1) await between();
  }
}

async function middleOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

for (const input of ['finger', 'mouse']) {
  test.describe(`with a ${input}`, () => {
    test.use({ hasTouch: input === 'finger' });

    test('a double tap presses nothing that comes up beneath it', async ({ page, account }) => {
      await signIn(page, account);
      const due = button(page, /check-in Due now/);
      await due.click();
      const slider = page.getByRole('slider').first();
      const stops = await slider.boundingBox();
      await button(page, 'Back').click();
      const card = await due.boundingBox();
      const overlap = { x: 195, y: card.y + card.height - 3 };
      expect(overlap.y).toBeGreaterThan(stops.y);

      await doubleTap(page, input, overlap, () => expect(slider).toBeVisible());
      await expect(slider).toHaveAttribute('aria-valuetext', 'Not rated');
      await slider.press('4');
      await doubleTap(page, input, await middleOf(button(page, 'Save')), () =>
        expect(heading(page, 'Today')).toBeVisible(),
      );
      await expect(page.getByText('Check-in saved')).toBeVisible();
      await expect(heading(page, 'Today')).toBeVisible();

      await goTo(page, 'Boosters & Drainers');
      const starter = button(page, 'Add Exercise');
      await doubleTap(page, input, await middleOf(starter), () => expect(starter).toBeHidden());
      await expect.poll(() => account.api.rows('tags')).toMatchObject([{ name: 'Exercise' }]);
      expect(await account.api.rows('taglogs')).toEqual([]);
    });
  });
}
