import type { AddCommands } from '../AddCommands';
import { addFileImport } from '../imports/addImport';
import { readText } from '../readText';
import { importCatalogue } from './importCatalogue';

export const addCatalogueCommands: AddCommands = ({ imports }) => {
  addFileImport(
    imports,
    'catalogue',
    'JSON: packages, stores, devices, benefits. Each list in the file replaces the stored one',
    async ({ path }, _, options) =>
      importCatalogue(await readText(path), options),
  );
};
