import { dayOf, type Day } from '@domain/time';
import { transact } from '../../functions/src/core/transact';
import { setBarred } from '../../functions/src/share/barSharing';
import type { AddCommands } from '../AddCommands';
import { asArgument, dayCell, numberCell } from '../csv/cells';
import { OperatorError } from '../OperatorError';
import { printResult } from '../output';
import { sharingReport } from './sharingReport';

const barring = (barred: boolean) => async (number: string) => {
  if (!(await transact(tx => setBarred(tx, number, barred))).ok) {
    throw new OperatorError(
      `No mobile line in service has the number ${number}.`,
    );
  }
  printResult(
    `${number} ${barred ? 'can no longer' : 'can again'} send, request and receive GB.`,
  );
};

async function report({
  since,
  until = dayOf(Date.now()),
}: {
  since: Day;
  until?: Day;
}) {
  if (until < since) {
    throw new OperatorError(`--since ${since} is after --until ${until}.`);
  }
  printResult(await sharingReport(since, until, Date.now()));
}

export const addSharingCommands: AddCommands = ({ program }) => {
  program
    .command('bar-sharing')
    .description("stop a line's Share GB, both ways")
    .argument('<number>', 'a mobile number', asArgument(numberCell))
    .action(barring(true));
  program
    .command('allow-sharing')
    .description('undo bar-sharing')
    .argument('<number>', 'a mobile number', asArgument(numberCell))
    .action(barring(false));
  program
    .command('report')
    .description('print a summary as JSON')
    .command('sharing')
    .description(
      'GB moved by day, requests by outcome, and who received from the most senders',
    )
    .requiredOption('--since <date>', 'the first day', asArgument(dayCell))
    .option(
      '--until <date>',
      'the last day; today by default',
      asArgument(dayCell),
    )
    .action(report);
};
