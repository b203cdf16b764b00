import * as calls from '@domain/account/calls';
import { succeed } from '@domain/result';
import { handle } from '../core/handle';

export const serverTime = handle(calls.serverTime, async (_, { nowMs }) =>
  succeed({ nowMs }),
);
