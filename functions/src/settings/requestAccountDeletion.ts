import { setTimeout as sleep } from 'node:timers/promises';
import { refuse, succeed } from '@domain/result';
import * as calls from '@domain/settings/calls';
import { handle } from '../core/handle';
import { logFailure } from '../core/logFailure';
import { closeAccount } from './closeAccount';
import { finishDeletion } from './finishDeletion';

export const requestAccountDeletion = handle(
  calls.requestAccountDeletion,
  async (_, context) => {
    const deletion = await closeAccount(context);
    if (!deletion) {
      return refuse('not_signed_in');
    }
    // A sign-in before the cutoff would begin a session that is already over.
    await sleep(deletion.cutoffMs - context.nowMs);
    // The request is on record, so scheduled work finishes whatever fails here.
    await finishDeletion(deletion, deletion.cutoffMs).catch(error =>
      logFailure('finishDeletion', error),
    );
    return succeed({});
  },
);
