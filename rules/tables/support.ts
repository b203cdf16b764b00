import {
  eachPersonReads,
  READ,
  serverOnly,
  type Access,
  type AccessTable,
} from '../../test/rules/access';

const ownerAndAgentsRead: Access = {
  allowed: { owner: READ, agent: READ },
  membersToo: true,
};

export const table: AccessTable = {
  agents: { allowed: { agent: ['get'] } },
  auditLog: serverOnly,
  goodwillDays: serverOnly,
  'users/owner/cases': ownerAndAgentsRead,
  'users/owner/cases/owner/messages': ownerAndAgentsRead,
  'users/owner/cases/owner/photos': ownerAndAgentsRead,
  // Until it is handed off: see support.test.ts.
  'users/owner/chats': {
    ...eachPersonReads,
    sample: () => ({ handedOff: false }),
  },
  'users/owner/chats/owner/messages': eachPersonReads,
};
