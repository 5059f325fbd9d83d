import { slotAt, wallClockAt } from '@burnout/core/calendar';
import { counted, entryCount } from '@burnout/core/journal';
import {
  applyImport,
  chosenEntries,
  countOf,
  earlierChoices,
  planImport,
  readFile,
  RESTORED_TABLES,
  sumUp,
  tableName,
  takenSettings,
  withTagChoices,
} from '@burnout/core/transfer';
import type { Additions, ImportPlan } from '@burnout/core/transfer';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { bytesOf, explain, remarksOn, type LoadOptions } from '../analyse/load';
import { Problem } from '../system/problem';
import { asDevice, type SignInOptions } from './sign-in';

type Options = SignInOptions & Pick<LoadOptions, 'moods' | 'scales' | 'dateOrder'> & { dryRun?: boolean };

function linesOf({ alreadyThere, deleted, settings }: ImportPlan, additions: Additions): string[] {
  const tables = RESTORED_TABLES.flatMap((table) => {
    const counts = {
      new: additions[table].length,
      'already there': alreadyThere[table],
      'deleted earlier': deleted[table],
    };
    const parts = Object.entries(counts).flatMap(([what, count]) => (count > 0 ? `${count} ${what}` : []));
    return parts.length > 0 ? `${tableName(table)}: ${parts.join(', ')}` : [];
  });
  const offered = settings.map(({ title, taken }) =>
    taken ? title : `${title} (not taken, as you have set your own)`,
  );
  return [...tables, ...offered].map((line) => `  ${line}`);
}

/** As in the app, the rows that can be read are added. Any other is listed, and makes the exit status 1. */
export async function importFile(path: string, options: Options): Promise<void> {
  const refuse = (error: unknown): never => {
    throw new Problem(`${path}: ${explain(error)}`);
  };
  const bytes = await bytesOf(path).catch(refuse);

  await asDevice(options, async (device) => {
    const { replica } = device;
    await device.read();
    const schedule = await replica.whenComplete();
    const now = new Date();
    const today = slotAt(wallClockAt(now), schedule).localDate;
    const reading = await readFile(bytes, { schedule, today, dateOrder: options.dateOrder }).catch(refuse);
    const existing = await replica.rows();
    const earlier = earlierChoices(reading, existing);
    const given = {
      moods: new Map([...earlier.moods, ...(options.moods ?? [])]),
      scales: options.scales ?? earlier.scales,
    };
    const { errors, notes } = remarksOn(reading, given);
    if (errors.length > 0) throw new Problem(`${path}: ${errors.join(' ')}`);
    for (const note of [...notes, ...sumUp(reading.shortened)]) console.error(`${path}: note: ${note}`);
    for (const problem of sumUp(reading.problems)) console.error(`${path}: ${problem}`);

    const plan = planImport(chosenEntries(reading, given), existing, replica);
    const additions = withTagChoices(plan.additions, earlier.tags);
    if (!options.dryRun) {
      const choices = { ...earlier, ...given, settings: takenSettings(plan.settings) };
      await applyImport(replica, {
        id: randomUUID(),
        fileName: basename(path),
        reading,
        choices,
        now,
        today,
      });
      await device.sync();
      const refusal = device.refusal();
      if (refusal) throw new Problem(`The server did not take all of the import: ${refusal}`);
    }
    const count = entryCount(countOf(additions));
    console.log(
      [`${options.dryRun ? 'Would add' : 'Added'} ${count}.`, ...linesOf(plan, additions)].join('\n'),
    );
    if (reading.problems.length > 0) {
      throw new Problem(
        `Left out: ${counted(reading.problems.length, 'row')}. Mend the file and import it again.`,
      );
    }
  });
}
