import type { Entries } from '@burnout/core/journal';
import { applyImport, readFile, undoImport, UnreadableFile } from '@burnout/core/transfer';
import type { Choices, DateOrder, Reading } from '@burnout/core/transfer';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { newId, useJournalStore } from '../../data/journal';
import { files } from '../../platform/files';
import type { PickedFile } from '../../platform/files/types';
import { crossTab } from '../../platform/cross-tab';
import { toast } from '../../ui';
import { afterPaint } from '../../ui/after-paint';

/** An import goes on after its screen has closed, so an undo must wait its turn. */
const oneAtATime = crossTab.lock('import');

export interface OpenFile {
  name: string;
  reading: Reading;
  existing: Entries;
}

export interface Problem {
  title: string;
  text: string;
}

export type Step =
  | { at: 'start'; problem?: Problem }
  | { at: 'reading' }
  | { at: 'askingDates'; file: PickedFile; doubt: string }
  | { at: 'preview'; file: OpenFile }
  | { at: 'saving'; share: number }
  | { at: 'undoing' }
  | { at: 'done'; added: number };

/** The steps of an import, from choosing a file to undoing it. */
export function useImport() {
  const store = useJournalStore();
  const today = useNow().localDate;
  const [step, setStep] = useState<Step>({ at: 'start' });
  const fail = (title: string, text: string) => setStep({ at: 'start', problem: { title, text } });
  const refuse = (error: unknown, name = 'This file') =>
    fail(
      `${name} cannot be imported`,
      error instanceof UnreadableFile
        ? error.message
        : 'It could not be opened. Choose it again, or try a copy of it.',
    );

  async function read(file: PickedFile, dateOrder?: DateOrder) {
    setStep({ at: 'reading' });
    try {
      await afterPaint();
      const schedule = await store.whenComplete();
      const reading = await readFile(file.bytes, { today, schedule, dateOrder });
      setStep({ at: 'preview', file: { name: file.name, reading, existing: await store.rows() } });
    } catch (error) {
      const doubtful = error instanceof UnreadableFile && error.code === 'ambiguousDates';
      if (doubtful) setStep({ at: 'askingDates', file, doubt: error.message });
      else refuse(error, file.name);
    }
  }

  async function choose() {
    const file = await files.pick().catch(refuse);
    if (file) await read(file);
  }

  async function confirm({ name: fileName, reading }: OpenFile, choices: Choices) {
    const onProgress = (share: number) => setStep({ at: 'saving', share });
    onProgress(0);
    try {
      await afterPaint();
      const job = { id: newId(), fileName, reading, choices, now: new Date(), today, onProgress };
      setStep({ at: 'done', added: await oneAtATime(() => applyImport(store, job)) });
    } catch {
      fail(
        'The import stopped',
        'This device could not save. Free some space, then choose the file again to add the rest.',
      );
    }
  }

  async function undo(id: string) {
    setStep({ at: 'undoing' });
    try {
      await oneAtATime(() => undoImport(store, id));
      setStep({ at: 'start' });
      toast('The import is undone.');
    } catch {
      fail('The import is not fully undone', 'This device could not save. Free some space and try again.');
    }
  }

  return { step, choose, read, confirm, undo, restart: () => setStep({ at: 'start' }) };
}
