import type { AddCommands } from '../AddCommands';

export const addAgentCommands: AddCommands = () => {};
