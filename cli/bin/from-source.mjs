// Runs a TypeScript entry point of this checkout, after installing the npm packages if they are missing or
// out of date. It may import nothing but Node's own modules: on a fresh clone there is nothing else.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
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

/** Waits for any other command that is installing, such as an `npm start` beside this `npm test`. */
async function takeTurn(lock) {
  for (;;) {
    try {
      return writeFileSync(lock, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (error.code !== 'EEXIST') fail(`The npm packages could not be installed: ${error.message}`);
    }
    await sleep(500);
    if (!existsSync(lock)) continue;
    const holder = readFileSync(lock, 'utf8');
    // By name too, because the id of a holder that was killed may be a zombie's or a stranger's by now.
    const { stdout } = spawnSync('ps', ['-ww', '-o', 'args=', '-p', holder], { encoding: 'utf8' });
    if (!stdout?.includes('cli/bin/')) rmSync(lock, { force: true });
  }
}

async function installPackages() {
  const stamp = join(root, 'node_modules/.installed-from');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .update(process.platform + process.arch)
    .digest('hex');
  const isCurrent = () => existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted;
  if (isCurrent()) return;
  const lock = join(root, '.installing');
  await takeTurn(lock);
  const installed = isCurrent() || runInstall();
  if (installed) writeFileSync(stamp, wanted);
  rmSync(lock, { force: true });
  if (!installed) fail('The npm packages could not be installed.');
}

function runInstall() {
  console.error('Installing the npm packages…');
  // npm writes this file last, so without it the folder may hold half an install.
  const whole = existsSync(join(root, 'node_modules/.package-lock.json'));
  const command = whole ? ['install', '--no-save'] : ['ci'];
  const flags = ['--include=dev', '--ignore-scripts', '--prefer-offline', '--loglevel=error'];
  // An npm that is packing or installing this project passes its own options down.
  flags.push('--global=false', '--dry-run=false', '--json=false');
  // All of npm's output goes to stderr, because stdout is for the command's result.
  const npm = (...args) =>
    spawnSync('npm', [...args, ...flags], { cwd: root, stdio: ['ignore', 2, 2] }).status === 0;
  // Of all the install scripts only the app's own is run, which applies its patches.
  return npm(...command) && npm('run', 'postinstall', '--workspace=app');
}

requireNode();
await installPackages();

// npm moves to the project's root; paths are meant from where the command was typed.
if (process.env.npm_package_json === join(root, 'package.json') && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

const [entry] = process.argv.splice(2, 1);
if (entry === '--bundled') {
  const { bundleOf } = await import('./bundle.mjs');
  await import(pathToFileURL(await bundleOf(root, process.argv.splice(2, 1)[0])).href);
} else {
  const { register } = await import('tsx/esm/api');
  register({ tsconfig: false });
  await import(pathToFileURL(join(root, entry)).href);
}
