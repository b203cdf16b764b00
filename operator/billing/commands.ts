import type { AddCommands } from '../AddCommands';
import { asArgument, dayCell } from '../csv/cells';
import { printResult } from '../output';
import { readText } from '../readText';
import { exportMovements } from './exportMovements';
import { importBills } from './importBills';

export const addBillingCommands: AddCommands = ({ imports, exports }) => {
  imports
    .command('bills <file>')
    .description("the carrier's own bills, and those paid elsewhere (CSV)")
    .action(async file => printResult(await importBills(await readText(file))));

  exports
    .command('movements')
    .description('transfers, payments, activations, trials and redemptions')
    .requiredOption(
      '--since <date>',
      'the first day, in Buenos Aires',
      asArgument(dayCell),
    )
    .action(({ since }) => exportMovements(since, Date.now()));
};
