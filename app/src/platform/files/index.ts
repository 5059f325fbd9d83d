import { refuseIfTooLarge } from '@burnout/core/transfer';
import { mkdir, moveFile, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { zip } from 'react-native-zip-archive';
import { shareFile } from './outbox';
import type { Files } from './types';

/** A4 in points. iOS ignores the page's own margins and takes `padding`; Android does the reverse. */
const PAPER = { width: 595, height: 842, padding: 40, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };

async function choose() {
  try {
    return (await pick())[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const files: Files = {
  usesShareSheet: true,

  async pick() {
    const chosen = await choose();
    if (!chosen) return null;
    // Android gives the original's content address. iOS gives a file URL, of a copy that it made for us.
    const isCopy = Platform.OS === 'ios';
    const path = isCopy ? decodeURIComponent(chosen.uri) : chosen.uri;
    try {
      refuseIfTooLarge(chosen.size ?? 0);
      return { name: chosen.name ?? 'Your file', bytes: toByteArray(await readFile(path, 'base64')) };
    } finally {
      if (isCopy) await unlink(path);
    }
  },

  saveZip: (name, makeFiles) =>
    shareFile(name, 'application/zip', async (path, folder) => {
      const loose = `${folder}/loose`;
      await mkdir(loose);
      for (const file of makeFiles()) await writeFile(`${loose}/${file.name}`, file.text, 'utf8');
      await zip(loose, path);
      await unlink(loose);
    }),

  saveCsv: ({ name, text }) => shareFile(name, 'text/csv', (path) => writeFile(path, text, 'utf8')),

  saveText: ({ name, text }) => shareFile(name, 'text/plain', (path) => writeFile(path, text, 'utf8')),

  async printPage(name, html) {
    await shareFile(`${name}.pdf`, 'application/pdf', async (path) => {
      // As published, this library logs the page on Android. The patch in app/patches takes that out.
      const { filePath } = await generatePDF({ html, fileName: name, ...PAPER });
      await moveFile(filePath, path);
    });
  },
};
