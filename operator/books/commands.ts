import { audit } from '../../functions/src/audit/audit';
import type { AddCommands } from '../AddCommands';
import { asArgument, numberCell } from '../csv/cells';
import { printResult, trackProgress } from '../output';
import { writeStatement } from './statement';

async function runAudit() {
  const advance = trackProgress('things checked');
  const { lines, transfers, payments, differences } = await audit(found => {
    found.forEach(printResult);
    advance(1);
  });
  printResult(
    `Checked ${lines} lines, ${transfers} transfers and ${payments} payments. Differences: ${differences}.`,
  );
  process.exitCode = differences > 0 ? 1 : 0;
}

export const addBooksCommands: AddCommands = ({ program }) => {
  program
    .command('statement')
    .description("print a line's journal as CSV")
    .argument('<number>', 'a phone or service number', asArgument(numberCell))
    .action((number: string) => writeStatement(number, Date.now()));

  program
    .command('audit')
    .description(
      'check every journal, transfer and payment; exits with 1 on a difference',
    )
    .action(runAudit);
};
