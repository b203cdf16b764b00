import { InvalidArgumentError, Option, type Command } from 'commander';
import { DATE_ORDERS } from '../csv/cells';
import { printNote, printResult } from '../output';
import type { FileOptions } from './fileImport';

type FileImport = (
  source: { path: string },
  nowMs: number,
  options: FileOptions,
) => Promise<object>;

function addRename(pair: string, renamed: FileOptions['column']) {
  const [, ours, theirs = ''] = /^(.+?)=(.*)$/.exec(pair) ?? [];
  if (!ours) {
    throw new InvalidArgumentError('Write it as number="Nro. de abonado".');
  }
  return { ...renamed, [ours.trim().toLowerCase()]: theirs };
}

/** Adds `import NAME FILE [--dry-run]`. */
export const addFileImport = (
  imports: Command,
  name: string,
  description: string,
  run: FileImport,
) =>
  imports
    .command(`${name} <file>`)
    .description(description)
    .option('--dry-run', 'print what would change, and write nothing')
    .action(async (path: string, options: FileOptions) => {
      printResult(await run({ path }, Date.now(), options));
      if (options.dryRun) {
        printNote('This was a dry run: nothing was written.');
      }
    });

/** The same for a CSV file or a workbook, with the options that say how to read it. */
export const addImport: typeof addFileImport = (...command) =>
  addFileImport(...command)
    .option(
      '--column <ours=theirs>',
      "the file's name for a column; repeat it for each",
      addRename,
    )
    .addOption(
      new Option('--dates <order>', 'how to read 4/1/2027').choices(
        DATE_ORDERS,
      ),
    );
