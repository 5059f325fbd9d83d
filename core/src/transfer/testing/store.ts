import { randomUUID } from 'node:crypto';
import { applyImport, chosenEntries, earlierChoices, planImport, takenSettings, undoableImports } from '..';
import { read } from './files';

export const TODAY = '2026-03-04';
let imported = 0;

export async function planFor(app, content) {
  const reading = await read(content);
  const existing = await app.rows();
  const choices = earlierChoices(reading, existing);
  return { reading, choices, ...planImport(chosenEntries(reading, choices), existing, app) };
}

/** Imports as the preview would, with its first choices unless others are given. */
export async function importInto(app, content, { today = TODAY, onProgress = undefined, ...chosen } = {}) {
  const { reading, choices, settings } = await planFor(app, content);
  return applyImport(app, {
    id: randomUUID(),
    fileName: 'days.csv',
    reading,
    choices: { ...choices, settings: takenSettings(settings), ...chosen },
    now: new Date(Date.parse(today) + ++imported),
    today,
    onProgress,
  });
}

export const importsOf = (app) => undoableImports(app.journal.get(), app.importedCounts());
