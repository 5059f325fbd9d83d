import { Command } from 'commander';
import { analyseCommand } from './analyse';
import { VERSION } from './project';
import { operatorCommands, serveCommand } from './serve/commands';
import { reportProblem } from './system/problem';

const program = new Command('burnout-tracker')
  .description('Two twenty-second check-ins a day that show whether strain is outpacing recovery.')
  .version(VERSION)
  .addCommand(serveCommand(), { isDefault: true })
  .addCommand(analyseCommand());
for (const command of operatorCommands()) program.addCommand(command);

await program.parseAsync().catch(reportProblem);
