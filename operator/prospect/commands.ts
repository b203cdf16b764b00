import type { AddCommands } from '../AddCommands';
import { exportSubscribers } from './exportSubscribers';

export const addProspectCommands: AddCommands = ({ exports }) => {
  exports
    .command('subscribers')
    .description('the numbers that agree to get offers')
    .action(() => exportSubscribers());
};
