import {
  everyoneReads,
  ownerReads,
  READ,
  type AccessTable,
} from '../../test/rules/access';

export const table: AccessTable = {
  packages: everyoneReads,
  benefits: { allowed: { owner: READ, 'another customer': READ } },
  'users/owner/activations': ownerReads,
  'users/owner/redemptions': ownerReads,
  'users/owner/formerProducts': ownerReads,
};
