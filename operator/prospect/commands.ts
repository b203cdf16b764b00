import type { AddCommands } from '../AddCommands';

export const addProspectCommands: AddCommands = () => {};
