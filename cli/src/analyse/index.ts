import { isLocalDate, parseClockTime } from '@burnout/core/calendar';
import { RATING_KEYS, RATINGS, type Rating } from '@burnout/core/journal';
import { DATE_ORDERS, type ScaleUse } from '@burnout/core/transfer';
import { Command, InvalidArgumentError, Option } from 'commander';
import { analysisOf, jsonOf } from './analysis';
import { load, type LoadOptions } from './load';
import { reportOf } from './report';

interface Options extends LoadOptions {
  json?: boolean;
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

function parseScales(text: string, earlier = new Map<string, ScaleUse>()): Map<string, ScaleUse> {
  const pairs = text.split(/(?<==[^=,;]*)[,;]/).filter((pair) => pair.trim());
  const uses = pairs.map((pair) => {
    const [, name, sign, rating] = /^(.*\S)\s*=\s*(-?)(\w+)\s*$/.exec(pair) ?? [];
    const key = RATING_KEYS.find((known) => known === rating?.toLowerCase());
    return name && key
      ? ([name, { key, reversed: sign === '-' }] as const)
      : refuse(`Give each scale one of ${RATING_KEYS.join(', ')}, as in "Rest=sleep,Stress=-recovery".`);
  });
  return new Map([...earlier, ...uses]);
}

/** The options that say how a file is read, for any command that reads one. */
export function withReadingOptions(command: Command): Command {
  return command
    .option('--moods <list>', 'rate a diary\'s own moods from 1 to 5, as in "solid=4,okay=3"', parseMoods)
    .option(
      '--scales <list>',
      'take Daylio scales as ratings, with a minus where high is bad, as in "Rest=sleep,Stress=-recovery"',
      parseScales,
    )
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 03/04/2026').choices(DATE_ORDERS),
    );
}

/** Prints one file's result or errors, and returns whether it could be scored. */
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
  return withReadingOptions(new Command('analyse'))
    .alias('analyze')
    .description('score any file that the app can import, with no server')
    .argument('<file...>', 'the files, each scored on its own')
    .option('--json', 'print one line of JSON for each file')
    .option('--today <date>', "score as of this date (default: the file's last)", (text) =>
      isLocalDate(text) && /^(19|20)/.test(text)
        ? text
        : refuse('Give a date that exists, from 1900 to 2099, as YYYY-MM-DD.'),
    )
    .option(
      '--day-start <time>',
      'when a day starts, for the times in a diary (default: 04:00)',
      (text) => parseClockTime(text) ?? refuse('Give a time, as in 15:00.'),
    )
    .action(async (files: string[], options: Options) => {
      for (const file of files) if (!(await analyse(file, options))) process.exitCode = 1;
    });
}
