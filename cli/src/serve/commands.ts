import { Command } from 'commander';
import { inProject } from '../project';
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

type StoreOptions = { demo?: boolean };

export function serveCommand(): Command {
  return new Command('serve')
    .description('start the database and the server, and serve the web app (the default)')
    .option('--demo', 'use a separate store with a made-up person and team')
    .addHelpText('after', ENVIRONMENT)
    .action((options: StoreOptions) => serve(options));
}

export function operatorCommands(): Command[] {
  return [
    new Command('reset-link')
      .description('print a link with which a person can choose a new password')
      .argument('<email>', 'the address of their account')
      .action((email: string, options: StoreOptions) => operate(['reset-link', email], options)),
    new Command('close-weeks')
      .description('close the team weeks that are due, as a running server does by itself')
      .action((options: StoreOptions) => operate(['close-weeks'], options)),
  ].map((command) => command.option('--demo', 'act on the demo’s store'));
}
