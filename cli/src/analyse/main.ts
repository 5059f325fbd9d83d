// What `npm run analyse` runs: this one command, so that none of the others has to load.
import { analyseCommand } from '.';
import { exitQuietlyOnClosedPipe, reportProblem } from '../system/problem';

exitQuietlyOnClosedPipe();
await analyseCommand()
  .showHelpAfterError('Add --help to see how it is used.')
  .parseAsync()
  .catch(reportProblem);
