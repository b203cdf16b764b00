import {
  everyoneReads,
  READ,
  serverOnly,
  type AccessTable,
} from '../../test/rules/access';

export const table: AccessTable = {
  devices: everyoneReads,
  simOrders: { allowed: { agent: READ } },
  portings: serverOnly,
  offerSubscriptions: serverOnly,
};
