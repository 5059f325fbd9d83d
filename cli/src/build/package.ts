import { build } from 'esbuild';
import { inProject } from '../project';
import { reportProblem } from '../system/problem';
import { ensureWebApp } from './web';

const BANNER = [
  '#!/usr/bin/env node',
  // Some of the bundled libraries are CommonJS.
  "const require = (await import('node:module')).createRequire(import.meta.url);",
].join('\n');

/** The installed command is one file with its libraries inside, so the package depends on nothing. */
const bundleCommand = () =>
  build({
    entryPoints: [inProject('cli/src/main.ts')],
    outfile: inProject('cli/dist/burnout-tracker.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: BANNER },
  });

await Promise.all([bundleCommand(), ensureWebApp()]).catch(reportProblem);
