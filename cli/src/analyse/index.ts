import { isLocalDate, parseClockTime, type LocalDate } from '@burnout/core/calendar';
import { RATINGS, type Rating } from '@burnout/core/journal';
import { DATE_ORDERS } from '@burnout/core/transfer';
import { Command, InvalidArgumentError, Option } from 'commander';
import { analysisOf, jsonOf } from './analysis';
import { load, type LoadOptions } from './load';
import { reportOf } from './report';

interface Options extends LoadOptions {
  json?: boolean;
  today?: LocalDate;
}

function refuse(message: string): never {
  throw new InvalidArgumentError(message);
}

/** Splits after each rating, since a mood's name can hold a comma. */
function parseMoods(text: string, earlier = new Map<string, Rating>()): Map<string, Rating> {
  const pairs = text.split(/(?<==\s*\d+\s*)[,;]/).filter((pair) => pair.trim());
  const placed = pairs.map((pair) => {
    const [, name, value] = /^(.*\S)\s*=\s*(\d+)\s*$/.exec(pair) ?? [];
    const rating = RATINGS.find((stop) => stop === Number(value));
    return name && rating
      ? ([name, rating] as const)
      : refuse('Give each mood a rating from 1 to 5, as in "solid=4,okay=3".');
  });
  return new Map([...earlier, ...placed]);
}

/** Whether the file could be scored. */
async function analyse(file: string, options: Options): Promise<boolean> {
  const loaded = await load(file, options);
  const analysis = 'entries' in loaded ? analysisOf(loaded.entries, options.today) : null;
  if ('notes' in loaded) for (const note of loaded.notes) console.error(`${file}: note: ${note}`);
  if (analysis) {
    console.log(options.json ? JSON.stringify(jsonOf(analysis)) : reportOf(file, analysis));
    return true;
  }
  const errors = 'errors' in loaded ? loaded.errors : ['This file has no entries.'];
  for (const error of errors) console.error(`${file}: ${error}`);
  // The lines of output stay in step with the files.
  if (options.json) console.log(JSON.stringify({ errors }));
  return false;
}

export function analyseCommand(): Command {
  return new Command('analyse')
    .alias('analyze')
    .description('score an export, a spreadsheet saved as CSV or a Daylio CSV, with no server')
    .argument('<file...>', 'the files, each scored on its own')
    .option('--json', 'print one line of JSON for each file')
    .option('--today <date>', "score as of this date (default: the file's last)", (text) =>
      isLocalDate(text) ? text : refuse('Give a date that exists, as YYYY-MM-DD.'),
    )
    .option('--moods <list>', 'rate your own Daylio moods from 1 to 5, as in "solid=4,okay=3"', parseMoods)
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2026').choices(DATE_ORDERS),
    )
    .option(
      '--day-start <time>',
      "when a day starts, for a Daylio entry's time (default: 04:00)",
      (text) => parseClockTime(text) ?? refuse('Give a time, as in 15:00.'),
    )
    .action(async (files: string[], options: Options) => {
      for (const file of files) if (!(await analyse(file, options))) process.exitCode = 1;
    });
}
