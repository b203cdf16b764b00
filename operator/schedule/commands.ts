import { refuse, succeed } from '@domain/result';
import { startOfDayMs } from '@domain/time';
import { onEmulator } from '../../functions/src/core/admin';
import { runDue } from '../../functions/src/schedule/runDue';
import type { AddCommands } from '../AddCommands';
import { asArgument, dayCell, type Cell } from '../csv/cells';
import { OperatorError } from '../OperatorError';
import { printResult } from '../output';

const MOMENT = /^(\S+?)(?:[T ](\d\d:[\d:.]+)(Z|[+-]\d\d:?\d\d)?)?$/;

/** With no offset it is Buenos Aires time, whatever the machine's zone. */
export const momentCell: Cell<number> = {
  read(text, dialect) {
    const [, date = '', time = '00:00', offset] = MOMENT.exec(text) ?? [];
    const day = dayCell.read(date, dialect);
    if (day.ok) {
      const atMs = offset
        ? Date.parse(`${day.value}T${time}${offset}`)
        : startOfDayMs(day.value) + Date.parse(`1970-01-01T${time}Z`);
      if (!Number.isNaN(atMs)) {
        return succeed({ value: atMs });
      }
    }
    return refuse('is not a time: write it as 2027-03-15 or 2027-03-15T09:30');
  },
};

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
