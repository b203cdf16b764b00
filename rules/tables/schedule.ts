import { serverOnly, type AccessTable } from '../access';

export const table: AccessTable = { shifts: serverOnly };
