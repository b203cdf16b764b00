import type { AddCommands } from '../AddCommands';
import { exportSubscribers } from './exportSubscribers';

export const addProspectCommands: AddCommands = ({ exports }) => {
  exports
    .command('subscribers')
    .description('the numbers that agree to get offers')
    .option(
      '--unproven',
      'instead, those that 1.0.0 took with no proof of the number',
    )
    .action(options => exportSubscribers(undefined, options));
};
