import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './programs';

export const HOST = '127.0.0.1';

const NAMES = [
  'web',
  'auth',
  'firestore',
  'functions',
  'websocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof NAMES)[number], number>;

export const DEMO_PORTS = {
  web: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};

/** Checks that the fixed ports are free, and finds free ones for the rest. */
export async function claimPorts(fixed: Partial<Ports> = {}): Promise<Ports> {
  const claims = await Promise.all(
    NAMES.map(async name => {
      const server = createServer().listen(fixed[name] ?? 0, HOST);
      await once(server, 'listening').catch(() => {
        throw new SetupError(
          `Port ${fixed[name]} (${name}) is busy: stop the program that uses it and try again.`,
        );
      });
      return { name, server, port: (server.address() as AddressInfo).port };
    }),
  );
  await Promise.all(claims.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(
    claims.map(({ name, port }) => [name, port]),
  ) as Ports;
}
