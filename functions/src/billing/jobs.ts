import { rollOverCycles } from './rollOverCycles';
import { settlePayments } from './settlePayments';

export const billingJobs = { settlePayments, rollOverCycles };
