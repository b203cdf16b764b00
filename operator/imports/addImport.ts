import type { Command } from 'commander';
import { printResult } from '../output';
import type { FileOptions, Source } from './fileImport';

/** Adds `import NAME FILE`, with the options that all of them take. */
export const addImport = (
  imports: Command,
  name: string,
  description: string,
  run: (source: Source, nowMs: number, options: FileOptions) => Promise<object>,
) =>
  imports
    .command(`${name} <file>`)
    .description(description)
    .option('--dry-run', 'print what would change, and write nothing')
    .action(async (path: string, options: FileOptions) =>
      printResult(await run({ path }, Date.now(), options)),
    );
