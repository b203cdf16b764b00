import { newLine } from '../../domain/line/newLine';

const line = newLine(
  {
    number: '1140000001',
    type: 'mobile_postpaid',
    status: 'active',
    plan: {
      name: 'Stored plan',
      dataMB: 1024,
      minutes: 100,
      sms: 100,
      priceCents: 100,
    },
    balanceCents: 0,
    owner: { uid: 'me' },
    cycleStart: '2000-01-01',
  },
  Date.now(),
);

/** What a phone has stored once its customer has seen Home. */
export const returningCustomer = {
  'app/v1/device/session': { uid: 'me', idleSinceMs: null, expired: false },
  'app/v1/copy/me/users/me/products?{}': {
    data: [line],
    updatedAtMs: Date.now(),
  },
};
