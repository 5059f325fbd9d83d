import type { Entries, Settings } from '@burnout/core/journal';
import {
  countOf,
  planImport,
  readFile,
  RECEIPT,
  receiptOf,
  resumedReceipt,
  UnreadableFile,
  withTagChoices,
} from '@burnout/core/transfer';
import type { DateOrder, Reading, Receipt, TagChoices } from '@burnout/core/transfer';
import { useState } from 'react';
import { useNow } from '../../data/clock';
import { newId, useDeviceValue, useJournalStore } from '../../data/journal';
import { useSyncStatus } from '../../data/sync';
import { files } from '../../platform/files';
import type { PickedFile } from '../../platform/files/types';
import { locks } from '../../platform/locks';
import { toast } from '../../ui';
import { applyImport, undoImport } from './apply';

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
  | { at: 'saving' | 'undoing'; share: number }
  | { at: 'done'; added: number };

/** The steps of an import, from choosing a file to undoing it. */
export function useImport() {
  const store = useJournalStore();
  const today = useNow().localDate;
  const { pulledOnce } = useSyncStatus();
  const last = useDeviceValue('last-import', RECEIPT);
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
      const schedule = await store.whenComplete();
      const reading = await readFile(file.bytes, { newId, pause: locks.pause, today, schedule, dateOrder });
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

  async function confirm(name: string, entries: Entries, choices: TagChoices, taken: Partial<Settings>) {
    setStep({ at: 'saving', share: 0 });
    try {
      // Planned again, for entries that arrived from another device while the preview was open.
      const existing = await store.rows();
      const plan = planImport(entries, existing);
      const additions = withTagChoices(plan.additions, choices);
      // Before the first pull, the account's own settings are not known.
      const settings = pulledOnce ? taken : {};
      const earlier = last.current();
      const receipt =
        earlier?.unfinished && earlier.fileName === name
          ? resumedReceipt(earlier, existing, additions, settings)
          : receiptOf(additions, name, today, settings);
      // The receipt goes first, so that an import that is interrupted can be undone too.
      await last.set({ ...receipt, unfinished: true });
      await applyImport(store, additions, settings, (share) => setStep({ at: 'saving', share }));
      await last.set(receipt);
      setStep({ at: 'done', added: countOf(additions) });
    } catch {
      fail(
        'The import stopped',
        'This device could not save. Free some space, then choose the file again to add the rest.',
      );
    }
  }

  async function undo(receipt: Receipt) {
    setStep({ at: 'undoing', share: 0 });
    try {
      await undoImport(store, receipt, (share) => setStep({ at: 'undoing', share }));
      await last.set(null);
      setStep({ at: 'start' });
      toast('The import is undone.');
    } catch {
      fail('The import is not fully undone', 'This device could not save. Free some space and try again.');
    }
  }

  return { step, receipt: last.value, choose, read, confirm, undo, restart: () => setStep({ at: 'start' }) };
}
