import {
  eachPersonReads,
  serverOnly,
  type AccessTable,
} from '../../test/rules/access';

export const table: AccessTable = {
  users: { allowed: { owner: ['get'] }, sample: () => ({ sessionsFromMs: 0 }) },
  logins: serverOnly,
  rateWindows: serverOnly,
  calls: serverOnly,
  lines: serverOnly,
  'lines/owner/journal': serverOnly,
  lateUsage: serverOnly,
  giftRuns: serverOnly,
  'users/owner/movements': eachPersonReads,
  'users/owner/products': eachPersonReads,
  'users/owner/usage': eachPersonReads,
  'users/owner/transfers': eachPersonReads,
};
