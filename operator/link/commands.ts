import type { Command } from 'commander';
import { isoMoment } from '@domain/time';
import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '../../functions/src/link/apiKeys';
import { deliverEvents } from '../../functions/src/link/deliverEvents';
import {
  removeWebhook,
  replayEvents,
  setWebhook,
  webhookStatus,
} from '../../functions/src/link/webhook';
import type { AddCommands } from '../AddCommands';
import { asArgument, momentCell, textCell } from '../csv/cells';
import { OperatorError } from '../OperatorError';
import { printNote, printResult } from '../output';

function addKeyCommands(keys: Command) {
  keys
    .command('create')
    .description('print a new key, once')
    .argument('<name>', 'what it is for', asArgument(textCell))
    .action(async (name: string) => {
      const created = await createApiKey(name, Date.now());
      if (!created.ok) {
        throw new OperatorError(
          `A key is already named ${name}: revoke it, or choose another name.`,
        );
      }
      printNote('Keep this key now. Only its hash is stored.');
      printResult(created.key);
    });
  keys
    .command('list')
    .description("print the keys' names")
    .action(async () =>
      printResult(
        (await listApiKeys()).map(({ name, createdAtMs }) => ({
          name,
          createdAt: isoMoment(createdAtMs),
        })),
      ),
    );
  keys
    .command('revoke')
    .description('stop a key within a minute')
    .argument('<name>', 'as `api-key list` prints it', asArgument(textCell))
    .action(async (name: string) => {
      if (!(await revokeApiKey(name))) {
        throw new OperatorError(`No key is named ${name}.`);
      }
      printResult(`${name} stops working within a minute.`);
    });
}

function addWebhookCommands(webhook: Command) {
  webhook
    .command('set <url>')
    .description('start sending events there, and print the signing secret')
    .action(async (url: string) => {
      const set = await setWebhook(url.trim());
      if (!set.ok) {
        throw new OperatorError(
          'Give an https:// address with no user or password. On the emulators, http:// to loopback works too.',
        );
      }
      printNote('Events are signed with this secret.');
      printResult(set.secret);
    });
  webhook
    .command('status')
    .description('print the backlog, its age and the last error')
    .action(async () => printResult(await webhookStatus(Date.now())));
  webhook
    .command('replay')
    .description('send delivered events again, under their ids')
    .requiredOption(
      '--since <time>',
      'up to 30 days ago',
      asArgument(momentCell),
    )
    .action(async ({ since }: { since: number }) => {
      const replayed = await replayEvents(since, Date.now());
      await deliverEvents(Date.now());
      printResult({ replayed, ...(await webhookStatus(Date.now())) });
    });
  webhook
    .command('remove')
    .description('stop making events, and forget the secret')
    .action(async () => {
      await removeWebhook();
      const { backlog } = await webhookStatus(Date.now());
      printResult(
        `No more events are made. ${backlog} wait until a webhook is set again.`,
      );
    });
}

export const addLinkCommands: AddCommands = ({ program }) => {
  addKeyCommands(
    program.command('api-key').description("keys for the carrier's API"),
  );
  addWebhookCommands(program.command('webhook').description('where events go'));
};
