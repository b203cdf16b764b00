import type { Day } from '@domain/time';
import type { AddCommands } from '../AddCommands';
import { asArgument, dayCell } from '../csv/cells';
import { writeCsv } from '../csv/writeCsv';
import { DELETION_COLUMNS, deletionRows } from './deletionRows';

export const addSettingsCommands: AddCommands = commands => {
  commands.exports
    .command('deletions')
    .description('account deletion requests')
    .option('--since <date>', 'from this day on', asArgument(dayCell))
    .action(({ since }: { since?: Day }) =>
      writeCsv(DELETION_COLUMNS, deletionRows(since)),
    );
};
