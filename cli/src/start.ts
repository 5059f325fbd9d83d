// What `npm start` runs: the installed command, and the demo that only a clone has.
import { commandLine } from './command-line';
import { openDemoStore } from './demo';
import { openStore, type Store } from './serve/data-folder';
import { reportProblem } from './system/problem';

const program = commandLine((): Store => (program.opts().demo ? openDemoStore() : openStore()));
program.option('--demo', 'use a separate store with a made-up person and team');

await program.parseAsync().catch(reportProblem);
