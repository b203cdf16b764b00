import { supportPolicy } from '@domain/support/policy';
import type { RateLimit } from '../core/rateLimit';

export const supportLimit = (
  name: 'newCases' | 'handOffs' | 'messages',
  uid: string,
): RateLimit => ({ key: `support ${name} ${uid}`, ...supportPolicy[name] });
