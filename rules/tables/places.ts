import { everyoneReads, type AccessTable } from '../../test/rules/access';

export const table: AccessTable = { stores: everyoneReads };
