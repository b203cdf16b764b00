import type { AddCommands } from '../AddCommands';

export const addCustomerCommands: AddCommands = () => {};
