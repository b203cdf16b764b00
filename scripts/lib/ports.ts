import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { HOST } from '../../operator/emulatorEnv';
import { SetupError } from './programs';

export { HOST };

const NAMES = [
  'web',
  'auth',
  'firestore',
  'functions',
  'functionsPool',
  'websocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof NAMES)[number], number>;

// Below the range from which the system gives out ports: an outgoing connection
// could take one of those before an emulator binds it.
const SPARE_PORTS = [20_000, 32_000] as const;

async function claim(name: keyof Ports, fixedPort?: number) {
  for (;;) {
    const port = fixedPort ?? randomInt(...SPARE_PORTS);
    // A tab left open on the demo keeps connecting, and would hold up `close`.
    const server = createServer(socket => socket.destroy()).unref();
    server.listen(port, HOST);
    try {
      await once(server, 'listening');
      return { name, server, port };
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
        throw error;
      }
      if (fixedPort) {
        throw new SetupError(
          `Port ${port} (${name}) is busy: stop the program that uses it and try again.`,
        );
      }
    }
  }
}

/** Checks that the fixed ports are free, and finds free ones for the rest. */
export async function claimPorts(fixed: Partial<Ports> = {}): Promise<Ports> {
  const claims = await Promise.all(NAMES.map(name => claim(name, fixed[name])));
  await Promise.all(claims.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(
    claims.map(({ name, port }) => [name, port]),
  ) as Ports;
}
