import { spawnSync } from 'node:child_process';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { Problem } from './problem';
import { SHOW_PROGRESS } from './process';
import { findProgram, pathFolders } from './programs';

/** A shell that was open while Rust was installed does not have it on PATH yet. */
const findRustProgram = (name: string) =>
  findProgram(name, [...pathFolders(), join(homedir(), '.cargo/bin')]);

export function findCargo(): string {
  const cargo = findRustProgram('cargo');
  if (!cargo) throw new Problem('Rust is not installed. Get it from https://rustup.rs and try again.');
  return cargo;
}

/** rustup's minimal profile leaves out the linter and the formatter. */
export function ensureCargoTool(subcommand: string, component: string): void {
  const works = () => spawnSync(findCargo(), [subcommand, '--version']).status === 0;
  if (works()) return;
  const rustup = findRustProgram('rustup');
  if (rustup) spawnSync(rustup, ['component', 'add', component], SHOW_PROGRESS);
  if (!works())
    throw new Problem(
      `${component} is not installed. Install it with this line, then try again:\n\n  rustup component add ${component}\n`,
    );
}
