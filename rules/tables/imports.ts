import { serverOnly, type AccessTable } from '../../test/rules/access';

export const table: AccessTable = { adjustments: serverOnly };
