import { REGION } from '@domain/contract';
import { DEMO_PROJECT, HOST } from '../../operator/emulatorEnv';
import type { Ports } from './ports';

export const emulatorPorts = (): Ports =>
  JSON.parse(process.env.EMULATOR_PORTS ?? '');

/** A function's address on the running emulators. */
export const functionUrl = (path: string) =>
  `http://${HOST}:${emulatorPorts().functions}/${DEMO_PROJECT}/${REGION}/${path}`;
