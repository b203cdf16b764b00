import type { AddCommands } from '../AddCommands';
import { asArgument, dayCell } from '../csv/cells';
import { addImport } from '../imports/addImport';
import { exportMovements } from './exportMovements';
import { importBills } from './importBills';

export const addBillingCommands: AddCommands = ({ imports, exports }) => {
  addImport(
    imports,
    'bills',
    "the carrier's own bills, and news of them (CSV)",
    importBills,
  );

  exports
    .command('movements')
    .description('whatever the carrier must apply, book or price')
    .requiredOption(
      '--since <date>',
      'the first day, in Buenos Aires',
      asArgument(dayCell),
    )
    .action(({ since }) => exportMovements(since, Date.now()));
};
