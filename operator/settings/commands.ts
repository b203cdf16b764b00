import type { AddCommands } from '../AddCommands';

export const addSettingsCommands: AddCommands = () => {};
