import { endAccountSessions } from '../../functions/src/account/endSessions';
import { findAccount } from '../../functions/src/account/startSignIn';
import type { AddCommands } from '../AddCommands';
import { asArgument, dniCell } from '../csv/cells';
import { OperatorError } from '../OperatorError';
import { printResult } from '../output';

export const addSessionCommands: AddCommands = ({ program }) => {
  program
    .command('end-sessions')
    .description("sign an account's holder and members out on every device")
    .argument('<dni>', "the holder's DNI", asArgument(dniCell))
    .action(async (dni: string) => {
      const account = await findAccount(dni);
      if (!account) {
        throw new OperatorError(`No customer has the DNI ${dni}.`);
      }
      await endAccountSessions(account.uid, Date.now());
      printResult(`Every session of DNI ${dni} has ended.`);
    });
};
