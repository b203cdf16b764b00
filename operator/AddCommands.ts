import type { Command } from 'commander';

/** Adds an area's commands. Their actions run once the project is connected. */
export type AddCommands = (to: {
  program: Command;
  imports: Command;
  exports: Command;
}) => void;
