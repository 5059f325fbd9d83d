import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

/** From the Export screen: the ZIP, and the text of each file in it. */
export async function downloadExport(page: Page) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download ZIP' }).click();
  const download = await downloading;
  const zip = await readFile(await download.path());
  const texts = Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]);
  return { name: download.suggestedFilename(), zip, files: Object.fromEntries(texts) };
}

/** From the Import screen. */
export async function chooseFile(page: Page, content: string | Buffer, name = 'days.csv') {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** From the preview. */
export async function confirmImport(page: Page) {
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible({ timeout: 90_000 });
}
