import { refuseIfTooLarge, zipOf } from '@burnout/core/transfer';
import { answerFrom } from '../in-worker.web';
import { download } from './download.web';
import type { Files } from './types';

const FRAME_ID = 'page-to-print';

function chooseFile(): Promise<File | undefined> {
  // There is no `accept`: phones give CSV files many types, and would grey some out.
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari sends no events to an input that is not in the page.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

function* endedWithNull<T>(items: Iterable<T>) {
  yield* items;
  yield null;
}

export const files: Files = {
  usesShareSheet: false,

  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    refuseIfTooLarge(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async saveZip(name, makeFiles) {
    // One file is packed while the page makes the next.
    const packer = new Worker(new URL('./zip-worker.web.ts', import.meta.url), { type: 'module' });
    // Offline and with no service worker, as on plain HTTP, the worker's code cannot be fetched.
    const zip = await answerFrom<BlobPart>(packer, endedWithNull(makeFiles())).catch(() =>
      zipOf(makeFiles()),
    );
    return download(name, zip, 'application/zip');
  },

  saveCsv: async ({ name, text }) => download(name, text, 'text/csv'),

  saveText: async ({ name, text }) => download(name, text, 'text/plain'),

  async printPage(_name, html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: html,
      inert: true,
    });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    // Firefox prints nothing from a frame that is not displayed.
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    const page = frame.contentWindow!;
    page.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    page.print();
  },
};
