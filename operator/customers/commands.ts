import type { AddCommands } from '../AddCommands';
import { asArgument, dniCell, numberCell } from '../csv/cells';
import { printResult } from '../output';
import { readText } from '../readText';
import { importProducts } from './importProducts';
import { importUsage } from './importUsage';
import { passwordLink } from './passwordLink';
import { showProduct } from './showProduct';

export const addCustomerCommands: AddCommands = ({ program, imports }) => {
  imports
    .command('products <file>')
    .description('customers and their products, from CSV')
    .action(async file =>
      printResult(await importProducts(await readText(file), Date.now())),
    );

  imports
    .command('usage <file>')
    .description("each day's totals, from CSV")
    .action(async file =>
      printResult(await importUsage(await readText(file), Date.now())),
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
