import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Two folders up both from here and from the packed bundle in cli/dist. */
export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts: string[]) => join(PROJECT_ROOT, ...parts);

/** An installed package holds the web build and the server's source, but not the app's source. */
export const IS_CHECKOUT = existsSync(inProject('app/src'));

export const { version: VERSION } = JSON.parse(readFileSync(inProject('package.json'), 'utf8')) as {
  version: string;
};
