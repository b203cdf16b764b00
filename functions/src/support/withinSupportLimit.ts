import { supportPolicy } from '@domain/support/policy';
import type { Context } from '../core/handle';
import { withinLimits } from '../core/rateLimit';

export const withinSupportLimit = (
  limit: 'newCases' | 'handOffs' | 'messages',
  { caller, nowMs }: Context,
) =>
  withinLimits(
    [{ key: `support ${limit} ${caller.uid}`, ...supportPolicy[limit] }],
    nowMs,
  );
