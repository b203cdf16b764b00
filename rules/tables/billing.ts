import {
  eachPersonReads,
  ownerReads,
  serverOnly,
  type AccessTable,
} from '../../test/rules/access';

export const table: AccessTable = {
  'users/owner/bills': ownerReads,
  'users/owner/payments': eachPersonReads,
  'users/owner/charges': ownerReads,
  'users/owner/refunds': ownerReads,
  'users/owner/billPeriods': serverOnly,
  billOwners: serverOnly,
  sandboxCharges: serverOnly,
  signingKeys: serverOnly,
};
