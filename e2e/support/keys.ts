import { expect, type Page } from '@playwright/test';
import type { Stack } from './stack';

export const NEW_PASSWORD = 'tea on the back step';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** The recovery key that the page shows. */
export const shownKey = (page: Page) => page.getByText(/^(\w{4}-){7}\w{4}$/).innerText();

/** Passes the step that follows a new journal, and gives its recovery key. */
export async function keepRecoveryKey(page: Page): Promise<string> {
  const key = await shownKey(page);
  await press(page, "I've saved it");
  await expect(page.getByText(key)).toBeHidden();
  return key;
}

export async function resetLink(stack: Stack, email: string): Promise<string> {
  return /http\S+/.exec(await stack.server.command('reset-link', email))![0];
}

export async function submitReset(page: Page, link: string, password = NEW_PASSWORD) {
  await page.goto(link);
  await page.getByLabel('New password').fill(password);
  await press(page, 'Change password');
}

/** The next such request, such as `POST /sync`, reaches the server, and its answer is lost. Resolves then. */
export async function loseAnswer(page: Page, request: string): Promise<{ lost: Promise<void> }> {
  const [method, path] = request.split(' ');
  let done: (() => void) | undefined;
  const lost = new Promise<void>((resolve) => (done = resolve));
  await page.route(
    (url) => url.pathname.startsWith(path!),
    async (route) => {
      const finish = done;
      if (!finish || route.request().method() !== method) return route.fallback();
      done = undefined;
      await route.fetch();
      await route.abort();
      finish();
    },
  );
  return { lost };
}

/** Runs `steps` in a new tab of the device, and closes that tab once the server has acted on the request. */
export async function killAfter(device: Page, request: string, steps: (page: Page) => Promise<unknown>) {
  const page = await device.context().newPage();
  const { lost } = await loseAnswer(page, request);
  await steps(page);
  await lost;
  await page.close();
}
