import { onEmulator } from '../../functions/src/core/admin';
import { runDue } from '../../functions/src/schedule/runDue';
import type { AddCommands } from '../AddCommands';
import { asArgument, momentCell } from '../csv/cells';
import { OperatorError } from '../OperatorError';
import { printResult } from '../output';

export const addScheduleCommands: AddCommands = ({ program }) => {
  program
    .command('run-due')
    .description('run the scheduled work once')
    .option(
      '--now <time>',
      'as if at this time; on the emulators only',
      asArgument(momentCell),
    )
    .action(async ({ now }: { now?: number }) => {
      if (now !== undefined && !onEmulator()) {
        throw new OperatorError('--now works on the emulators only.');
      }
      printResult(await runDue(now ?? Date.now()));
    });
};
