import type { AddCommands } from '../AddCommands';
import { printResult } from '../output';
import { readText } from '../readText';
import { importCatalogue } from './importCatalogue';

export const addCatalogueCommands: AddCommands = ({ imports }) => {
  imports
    .command('catalogue <file>')
    .description(
      'JSON: packages, stores, devices, benefits. Each list in the file replaces the stored one',
    )
    .action(async (file: string) =>
      printResult(await importCatalogue(await readText(file))),
    );
};
