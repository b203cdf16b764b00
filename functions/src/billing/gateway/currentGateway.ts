import { onEmulator } from '../../core/admin';
import type { PaymentGateway } from './PaymentGateway';
import { sandboxGateway } from './sandboxGateway';

/** Null in a real project until a real gateway is returned here: a test card must never pay a real bill. */
export const currentGateway = (): PaymentGateway | null =>
  onEmulator() ? sandboxGateway : null;
