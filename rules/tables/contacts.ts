import { serverTimestamp } from 'firebase/firestore';
import type { AccessTable } from '../../test/rules/access';

export const sampleContact = (id: string, userId = 'owner') => ({
  id,
  userId,
  name: 'Mamá',
  phone: '3515550103',
  updatedAt: Date.now(),
  deleted: false,
  syncedAt: serverTimestamp(),
});

export const table: AccessTable = {
  'users/owner/contacts': {
    allowed: { owner: ['get', 'list', 'create', 'update'] },
    membersToo: true,
    sample: sampleContact,
  },
};
