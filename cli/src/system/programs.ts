import { accessSync, constants, statSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

export const isRoot = () => process.getuid?.() === 0;

export const pathFolders = () => (process.env.PATH ?? '').split(delimiter).filter(Boolean);

export function isProgram(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

export function findProgram(name: string, folders = pathFolders()): string | undefined {
  return folders.map((folder) => resolve(folder, name)).find(isProgram);
}
