import { everyoneReads, type AccessTable } from '../../test/rules/access';

export const table: AccessTable = { carrier: everyoneReads };
