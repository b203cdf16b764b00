import { Command } from 'commander';
import { addAgentCommands } from './agents/commands';
import { addBillingCommands } from './billing/commands';
import { addBooksCommands } from './books/commands';
import { addCarrierCommands } from './carrier/commands';
import { addCatalogueCommands } from './catalogue/commands';
import { connect } from './connect';
import { addCustomerCommands } from './customers/commands';
import { addLinkCommands } from './link/commands';
import { OperatorError } from './OperatorError';
import { addProspectCommands } from './prospect/commands';
import { addScheduleCommands } from './schedule/commands';
import { addSessionCommands } from './sessions/commands';
import { addSettingsCommands } from './settings/commands';
import { addSharingCommands } from './sharing/commands';

const program = new Command('npm run operator --')
  .description("Loads and reads a carrier's data. See docs/operator.md.")
  .option('--project <id>', 'a Firebase project, in place of the demo')
  .configureHelp({ showGlobalOptions: true })
  .hook('preAction', root => connect(root.opts().project));

const commands = {
  program,
  imports: program.command('import').description('load a file'),
  exports: program.command('export').description('print a CSV file'),
};

addCustomerCommands(commands);
addSessionCommands(commands);
addBillingCommands(commands);
addBooksCommands(commands);
addSharingCommands(commands);
addLinkCommands(commands);
addCatalogueCommands(commands);
addCarrierCommands(commands);
addAgentCommands(commands);
addProspectCommands(commands);
addSettingsCommands(commands);
addScheduleCommands(commands);

// A reader such as `head` closes the pipe when it has seen enough.
process.stdout.on('error', error => error.code === 'EPIPE' && process.exit());

program.parseAsync().catch(error => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
