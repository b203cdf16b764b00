import type { AddCommands } from '../AddCommands';

export const addBillingCommands: AddCommands = () => {};
