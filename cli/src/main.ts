import { commandLine } from './command-line';
import { openStore } from './serve/data-folder';
import { reportProblem } from './system/problem';

await commandLine(openStore).parseAsync().catch(reportProblem);
