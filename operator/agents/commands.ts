import { auth } from '../../functions/src/core/admin';
import { indexNames } from '../../functions/src/desk/indexNames';
import {
  grantAgent,
  revokeAgent,
} from '../../functions/src/support/agentAccounts';
import type { AddCommands } from '../AddCommands';
import { asArgument, dayCell } from '../csv/cells';
import { OperatorError } from '../OperatorError';
import { printNote, printResult } from '../output';
import { exportAudit } from './exportAudit';

const REFUSALS = {
  invalid_email: 'is not an email address.',
  email_taken:
    'belongs to a Firebase user that this command did not create, so it was not promoted. Delete that user in Firebase Authentication, or use another address.',
  not_an_agent: 'is not an agent. Give the address that was granted.',
};

export const addAgentCommands: AddCommands = ({ program, exports }) => {
  exports
    .command('audit')
    .description('what agents looked up and did, oldest first')
    .option('--since <date>', 'from this day on', asArgument(dayCell))
    .action(({ since }) => exportAudit(since));

  program
    .command('index-names')
    .description('let agents find by name the accounts that 1.0.0 stored')
    .action(async () => printResult(`Checked ${await indexNames()} people.`));

  program
    .command('grant-agent <email>')
    .description('create an agent and print their set-password link')
    .action(async (email: string) => {
      const agent = await grantAgent(email);
      if (!agent.ok) {
        throw new OperatorError(`${email} ${REFUSALS[agent.reason]}`);
      }
      printNote(`${agent.email} is an agent. This link sets their password:`);
      printResult(await auth().generatePasswordResetLink(agent.email));
    });

  program
    .command('revoke-agent <email>')
    .description("end an agent's access at once")
    .action(async (email: string) => {
      const revoked = await revokeAgent(email);
      if (!revoked.ok) {
        throw new OperatorError(`${email} ${REFUSALS[revoked.reason]}`);
      }
      printResult(`${email} is no longer an agent.`);
    });
};
