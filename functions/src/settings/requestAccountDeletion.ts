import { succeed } from '@domain/result';
import * as calls from '@domain/settings/calls';
import { currentSignIn } from '../account/authUser';
import { handle } from '../core/handle';
import { logFailure } from '../core/logFailure';
import { closeAccount } from './closeAccount';

/** Erasing contacts and chats takes longer the more there are, so scheduled work does it. */
export const requestAccountDeletion = handle(
  calls.requestAccountDeletion,
  async (_, context) => {
    const deletion = await closeAccount(context);
    // The request is on record, so scheduled work repeats this if it fails.
    await currentSignIn(deletion.uid, deletion.cutoffMs).catch(error =>
      logFailure('removeSignIn', error),
    );
    return succeed({});
  },
);
