import { everyoneReads, ownerReads, type AccessTable } from '../access';

export const table: AccessTable = {
  packages: everyoneReads,
  benefits: everyoneReads,
  'users/owner/activations': ownerReads,
  'users/owner/redemptions': ownerReads,
};
