// npm runs `prepare` before it packs this project or installs it from git, which need the builds. It also runs it
// after a plain install in the checkout, which does not.
import { fileURLToPath } from 'node:url';
import { resolve } from 'node:path';

const root = resolve(fileURLToPath(new URL('../..', import.meta.url)));
const { npm_command: command, npm_config_local_prefix: project, npm_config_global: global } = process.env;

if (project !== root || global || ['pack', 'publish'].includes(command)) {
  process.argv[2] = 'cli/src/build/package.ts';
  await import('./from-source.mjs');
}
