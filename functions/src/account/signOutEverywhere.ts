import * as calls from '@domain/account/calls';
import { succeed } from '@domain/result';
import { handle } from '../core/handle';
import { endSessions } from './endSessions';

export const signOutEverywhere = handle(
  calls.signOutEverywhere,
  async (_, { caller, nowMs }) => {
    await endSessions(caller.uid, nowMs);
    return succeed({});
  },
);
