import { everyoneReads, READ, serverOnly, type AccessTable } from '../access';

export const table: AccessTable = {
  devices: everyoneReads,
  simOrders: { allowed: { agent: READ } },
  portings: serverOnly,
  offerSubscriptions: serverOnly,
};
