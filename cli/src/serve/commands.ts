import { Command } from 'commander';
import { inProject } from '../project';
import { backUp, restore } from './backup';
import type { Store } from './data-folder';
import { operate } from './operate';
import { serve } from './serve';

const ENVIRONMENT = `
Environment:
  PORT                  port to listen on (8080; 0 picks a free one)
  HOST                  address to listen on (127.0.0.1)
  BURNOUT_DATA_DIR      where the data is kept (your user's data folder)
  DATABASE_URL          a PostgreSQL database to use instead of a private one
  BURNOUT_POSTGRES_BIN  the folder of PostgreSQL's programs, if it is not found
  BURNOUT_SERVER_BIN    a server that is already built, to skip cargo

Mail, a public address and the server's other settings are in ${inProject('docs/operations.md')}.`;

export function serveCommand(openStore: () => Store): Command {
  return new Command('serve')
    .description('start the database and the server, and serve the web app (the default)')
    .addHelpText('after', ENVIRONMENT)
    .action(() => serve(openStore()));
}

export function operatorCommands(openStore: () => Store): Command[] {
  return [
    new Command('reset-link')
      .description('print a link with which a person can choose a new password')
      .argument('<email>', 'the address of their account')
      .action((email: string) => operate(['reset-link', email], openStore())),
    new Command('invitation-link')
      .description('print the link that sign-up needs on a server that others can reach and that has no mail')
      .option('--new', 'stop every earlier link from working')
      .action((options: { new?: true }) =>
        operate(['invitation-link', ...(options.new ? ['--new'] : [])], openStore()),
      ),
    new Command('backup')
      .description('copy the database to a file, whether or not the server is running')
      .argument('<file>', 'where to write it')
      .action((file: string) => backUp(file, openStore())),
    new Command('restore')
      .description('replace the database with a backup, sign everyone out and replace every code')
      .argument('<file>', 'a file that `backup` wrote')
      .action((file: string) => restore(file, openStore())),
    new Command('close-weeks')
      .description('close the team weeks that are due, as a running server does by itself')
      .action(() => operate(['close-weeks'], openStore())),
  ];
}
