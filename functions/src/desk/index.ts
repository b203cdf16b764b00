export { findCustomers } from './findCustomers';
export { giveGoodwill } from './giveGoodwill';
export { lookUpCustomer } from './lookUpCustomer';
export { endCustomerSessions, setSharingBar } from './protect';
