import { Command } from 'commander';
import { analyseCommand } from './analyse';
import { openDemoStore } from './demo';
import { VERSION } from './project';
import { operatorCommands, serveCommand } from './serve/commands';
import { openStore, type Store } from './serve/data-folder';
import { exitQuietlyOnClosedPipe, reportProblem } from './system/problem';
import { transferCommands } from './transfer';

const EXAMPLES = `
Examples:
  burnout-tracker                      serve the app at http://127.0.0.1:8080
  burnout-tracker --demo               the same, with a made-up person and team
  burnout-tracker analyse days.csv     score a file, with no server
  burnout-tracker help serve           list the settings, such as PORT and DATABASE_URL`;

// A word that names no command is a slip, and gets a suggestion instead of going to `serve`.
const namesNoCommand = process.argv[2]?.startsWith('-') ?? true;

const program = new Command('burnout-tracker')
  .description('Two twenty-second check-ins a day that show whether strain is outpacing recovery.')
  .version(VERSION)
  .option('--demo', 'use a separate store with a made-up person and team')
  .showHelpAfterError('Add --help to see how it is used.')
  .addHelpText('after', EXAMPLES);
const chosenStore = (): Store => (program.opts().demo ? openDemoStore() : openStore());

for (const command of [
  serveCommand(chosenStore),
  analyseCommand(),
  ...transferCommands(),
  ...operatorCommands(chosenStore),
]) {
  const isDefault = namesNoCommand && command.name() === 'serve';
  program.addCommand(command.copyInheritedSettings(program), { isDefault });
}

exitQuietlyOnClosedPipe();
await program.parseAsync().catch(reportProblem);
