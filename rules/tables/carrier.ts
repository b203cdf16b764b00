import { everyoneReads, type AccessTable } from '../access';

export const table: AccessTable = { carrier: everyoneReads };
