import type { AddCommands } from '../AddCommands';
import { asArgument, dniCell, numberCell } from '../csv/cells';
import { addImport } from '../imports/addImport';
import { printResult } from '../output';
import { importAdjustments } from './importAdjustments';
import { importProducts } from './importProducts';
import { importUsage } from './importUsage';
import { passwordLink } from './passwordLink';
import { showProduct } from './showProduct';

export const addCustomerCommands: AddCommands = ({ program, imports }) => {
  addImport(
    imports,
    'products',
    'customers and their products',
    importProducts,
  );
  addImport(imports, 'usage', "each day's totals", importUsage);
  addImport(
    imports,
    'adjustments',
    'money and data that lines gained or lost outside the app',
    importAdjustments,
  );

  program
    .command('show')
    .description('print a product and its bills as JSON')
    .argument('<number>', 'a phone or service number', asArgument(numberCell))
    .action(async number => printResult(await showProduct(number, Date.now())));

  program
    .command('password-link')
    .description('print a set-password link, for a customer with no mobile')
    .argument('<dni>', "the holder's DNI", asArgument(dniCell))
    .action(async dni => printResult(await passwordLink(dni)));
};
