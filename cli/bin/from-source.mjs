// Runs a TypeScript entry point of this checkout, after installing the npm packages if they are missing or
// out of date. It may import nothing but Node's own modules: on a fresh clone there is nothing else.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

function fail(message) {
  console.error(message);
  process.exit(1);
}

function requireNode() {
  const { engines } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0)
    fail(`This needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
}

function installPackages() {
  const stamp = join(root, 'node_modules/.installed-from');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .update(process.platform + process.arch)
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.error('Installing the npm packages…');
  // npm writes this file last, so without it the folder may hold half an install.
  const whole = existsSync(join(root, 'node_modules/.package-lock.json'));
  const command = whole ? ['install', '--no-save'] : ['ci'];
  const flags = ['--include=dev', '--ignore-scripts', '--prefer-offline', '--loglevel=error'];
  // An npm that is packing or installing this project passes its own options down.
  flags.push('--global=false', '--dry-run=false', '--json=false');
  // All of npm's output goes to stderr, because stdout is for the command's result.
  const { status } = spawnSync('npm', [...command, ...flags], { cwd: root, stdio: ['ignore', 2, 2] });
  if (status !== 0) fail('The npm packages could not be installed.');
  writeFileSync(stamp, wanted);
}

requireNode();
installPackages();

// npm moves to the project's root; paths are meant from where the command was typed.
if (process.env.npm_package_json === join(root, 'package.json') && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

const [entry] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
register({ tsconfig: false });
await import(pathToFileURL(join(root, entry)).href);
