import { expect, test } from '../support';

const ADVICE = /needs an origin of its own/;

test('served under a path, the page says why it cannot work', async ({ page, api }) => {
  await page.goto(`${api.url}/checkin/`);
  await expect(page.getByText(ADVICE)).toBeVisible();

  // As behind a proxy that strips the path, and has another site at the root.
  await page.route('**/*', async (route) => {
    if (new URL(route.request().url()).pathname !== '/checkin/') return route.fulfill({ status: 404 });
    return route.fulfill({ response: await route.fetch({ url: `${api.url}/` }) });
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'The app could not load' })).toBeVisible();
  await expect(page.getByText(ADVICE)).toBeVisible();
});
