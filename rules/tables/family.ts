import { ownerReads, type AccessTable } from '../../test/rules/access';

export const table: AccessTable = { 'users/owner/namedLines': ownerReads };
