import { READ, type AccessTable } from '../../test/rules/access';

export const table: AccessTable = {
  'users/owner/namedLines': {
    allowed: { owner: READ, "the owner's member": READ },
  },
};
