import { Command } from 'commander';
import { withReadingOptions } from '../analyse';
import { exportJournal } from './export';
import { importFile } from './import';

const PASSWORD_HELP = '\nThe password is asked for, or read from BURNOUT_PASSWORD. It is never sent.';

const signingIn = (name: string) =>
  new Command(name)
    .requiredOption('--server <url>', "the server's address, as in https://tracker.example.com")
    .requiredOption('--email <address>', 'the address of your account')
    .addHelpText('after', PASSWORD_HELP);

export function transferCommands(): Command[] {
  return [
    signingIn('export')
      .description('sign in and save your whole journal as a ZIP, which is not encrypted')
      .option('--out <file>', 'where to write it (default: burnout-tracker-DATE.zip)')
      .action(exportJournal),
    withReadingOptions(signingIn('import'))
      .description('sign in and add a file to your journal, as the Import screen does')
      .argument('<file>', 'any file that the app can import')
      .option('--dry-run', 'say what would be added, and change nothing')
      .action(importFile),
  ];
}
